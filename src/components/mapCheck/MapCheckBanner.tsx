import { useMemo, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCaveGraph } from '../../hooks/useCaveGraph';
import type { CaveMap } from '../../lib/cave/types';
import { describeFinding } from '../../lib/planning/findingTexts';
import { checkMap } from '../../lib/routing';
import { Banner } from '../common/Banner';

interface MapCheckBannerProps {
  caveMap: Pick<CaveMap, 'nodes' | 'passages'>;
  /** Zooms the map to the nodes of a finding. */
  onFocusNodes: (nodeIds: string[]) => void;
  /** Offered when the only finding is that no exit is marked. */
  onMarkExit?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the map's findings one at a time; each press zooms to one. A sound map shows nothing. */
export function MapCheckBanner({
  caveMap,
  onFocusNodes,
  onMarkExit,
  style,
}: MapCheckBannerProps): ReactElement | null {
  const graph = useCaveGraph(caveMap);
  const findings = useMemo(() => checkMap(graph), [graph]);
  const [focus, setFocus] = useState({ findings, index: -1 });
  // An edit renumbers the findings, so the sequence starts again.
  const focusedIndex = focus.findings === findings ? focus.index : -1;
  const shownIndex = Math.max(0, focusedIndex);
  const finding = findings[shownIndex];
  if (!finding) {
    return null;
  }

  const nodeIds = new Set(finding.nodeIds);
  const nodes = caveMap.nodes.filter(node => nodeIds.has(node.id));
  const { message, detail } = describeFinding(finding, nodes);
  const hasLocation = finding.type !== 'noExit';
  const hasNext = findings.length > 1 && (focusedIndex !== -1 || !hasLocation);

  function focusFinding(index: number): void {
    setFocus({ findings, index });
    onFocusNodes(findings[index].nodeIds);
  }

  function getAction(): { label: string; onPress: () => void } | undefined {
    if (hasNext) {
      return { label: 'Next', onPress: () => focusFinding((shownIndex + 1) % findings.length) };
    }
    if (hasLocation) {
      return { label: 'Show', onPress: () => focusFinding(shownIndex) };
    }
    return onMarkExit && { label: 'Mark one', onPress: onMarkExit };
  }

  return (
    <Banner
      tone="warning"
      message={message}
      detail={findings.length > 1 ? `${shownIndex + 1} of ${findings.length} · ${detail}` : detail}
      action={getAction()}
      style={style}
    />
  );
}
