import type { ReactElement, ReactNode } from 'react';

import { useCaveMap, type ReadyCaveMap } from '../../hooks/useCaveMap';
import { FocusedRender } from '../common/FocusedRender';
import { UnavailableCaveMap } from './UnavailableCaveMap';

interface CaveMapGateProps {
  caveId: string;
  /** The header's title while the map is loading or unavailable. */
  title: string;
  /** Renders the whole screen. It is called conditionally, so it must not call hooks. */
  children: (readyMap: ReadyCaveMap) => ReactNode;
}

/** Shows the loading and error states of a screen that needs a cave's map. */
export function CaveMapGate({ caveId, title, children }: CaveMapGateProps): ReactElement {
  const result = useCaveMap(caveId);
  return result.status === 'ready' ? (
    <FocusedRender>{() => children(result)}</FocusedRender>
  ) : (
    <UnavailableCaveMap title={title} result={result} />
  );
}
