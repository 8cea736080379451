import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';

import { useCaveMap, type ReadyCaveMap } from '../../hooks/useCaveMap';
import { UnavailableCaveMap } from './UnavailableCaveMap';

interface CaveMapGateProps {
  caveId: string;
  /** The header's title while the map is loading or unavailable. */
  title: string;
  /** Renders the whole screen. It is called conditionally, so it must not call hooks. */
  children: (readyMap: ReadyCaveMap) => ReactNode;
}

interface ReadyScreenProps {
  readyMap: ReadyCaveMap;
  isFocused: boolean;
  renderScreen: CaveMapGateProps['children'];
}

/** A covered screen skips the edits made above it, and catches up when it regains focus. */
const ReadyScreen = memo(
  function RenderedScreen({ readyMap, renderScreen }: ReadyScreenProps): ReactElement {
    return <>{renderScreen(readyMap)}</>;
  },
  (_previous, next) => !next.isFocused,
);

/** Shows the loading and error states of a screen that needs a cave's map. */
export function CaveMapGate({ caveId, title, children }: CaveMapGateProps): ReactElement {
  const isFocused = useIsFocused();
  const result = useCaveMap(caveId);
  return result.status === 'ready' ? (
    <ReadyScreen readyMap={result} isFocused={isFocused} renderScreen={children} />
  ) : (
    <UnavailableCaveMap title={title} result={result} />
  );
}
