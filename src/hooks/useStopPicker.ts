import { useState } from 'react';

import type { CaveNode } from '../lib/cave/types';
import { setStop, type RouteDraft, type StopSlot } from '../lib/routing/routeDraft';
import type { RoutePlanner } from './useRoutePlanner';

type StopSheet =
  | { kind: 'list'; slot: StopSlot }
  /** A tap hit several nodes, such as the head and the foot of a pitch. */
  | { kind: 'chooser'; nodes: CaveNode[] }
  | { kind: 'menu'; node: CaveNode };

export interface StopPicker {
  sheet: StopSheet | null;
  openList(slot: StopSlot): void;
  closeSheet(): void;
  /** Replaces the planner's draft and closes the sheet. */
  applyDraft(draft: RouteDraft): void;
  /** The first node sets the start and the second the end. Later ones open their menu. */
  selectNodes(nodeIds: readonly string[]): void;
}

/** Lets the user choose the planner's stops on the map or from the list of stations. */
export function useStopPicker(nodes: CaveNode[], { draft, setDraft }: RoutePlanner): StopPicker {
  const [sheet, setSheet] = useState<StopSheet | null>(null);

  function applyDraft(newDraft: RouteDraft): void {
    setDraft(newDraft);
    setSheet(null);
  }

  function selectNodes(nodeIds: readonly string[]): void {
    const selectedNodes = nodes.filter(node => nodeIds.includes(node.id));
    const [node] = selectedNodes;
    if (!node) {
      return;
    }
    if (selectedNodes.length > 1) {
      setSheet({ kind: 'chooser', nodes: selectedNodes });
    } else if (draft.startNodeId === null) {
      applyDraft(setStop(draft, { role: 'start' }, node.id));
    } else if (draft.endNodeId === null) {
      applyDraft(setStop(draft, { role: 'end' }, node.id));
    } else {
      setSheet({ kind: 'menu', node });
    }
  }

  return {
    sheet,
    openList: slot => setSheet({ kind: 'list', slot }),
    closeSheet: () => setSheet(null),
    applyDraft,
    selectNodes,
  };
}
