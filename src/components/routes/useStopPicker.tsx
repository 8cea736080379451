import { useState, type ReactElement } from 'react';

import type { CaveNode } from '../../lib/cave/types';
import type { MapTap } from '../../lib/map/types';
import {
  getStopNodeId,
  setStop,
  type RouteDraft,
  type StopSlot,
} from '../../lib/routing/routeDraft';
import { StationPickerSheet } from '../map/StationPickerSheet';
import { StationMenuSheet } from './StationMenuSheet';
import type { RoutePlanner } from './useRoutePlanner';

const LIST_TITLES: Record<StopSlot['role'], string> = {
  start: 'Choose the start',
  end: 'Choose the end',
  via: 'Choose a via point',
};

type OpenSheet =
  | { type: 'list'; slot: StopSlot }
  /** A tap hit several nodes, such as the head and the foot of a pitch. */
  | { type: 'chooser'; nodes: CaveNode[] }
  | { type: 'menu'; node: CaveNode };

interface StopPicker {
  /** The open sheet, to render as a last child of the screen. */
  sheet: ReactElement | null;
  openList(slot: StopSlot): void;
  /** The first tap on a node sets the start and the second the end. Later taps open its menu. */
  handleMapTap(tap: MapTap): void;
}

/** Lets the user choose the planner's stops on the map or from the list of stations. */
export function useStopPicker(
  nodes: CaveNode[],
  { draft, setDraft }: RoutePlanner,
  onListSelect: () => void,
): StopPicker {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function applyDraft(newDraft: RouteDraft): void {
    setDraft(newDraft);
    closeSheet();
  }

  function selectNodes(nodeIds: readonly string[]): void {
    const selectedNodes = nodes.filter(node => nodeIds.includes(node.id));
    const [node] = selectedNodes;
    if (!node) {
      return;
    }
    if (selectedNodes.length > 1) {
      setOpenSheet({ type: 'chooser', nodes: selectedNodes });
    } else if (draft.startNodeId === null) {
      applyDraft(setStop(draft, { role: 'start' }, node.id));
    } else if (draft.endNodeId === null) {
      applyDraft(setStop(draft, { role: 'end' }, node.id));
    } else {
      setOpenSheet({ type: 'menu', node });
    }
  }

  function renderSheet(sheet: OpenSheet): ReactElement {
    switch (sheet.type) {
      case 'list':
        return (
          <StationPickerSheet
            title={LIST_TITLES[sheet.slot.role]}
            nodes={nodes}
            selectedNodeId={getStopNodeId(draft, sheet.slot) ?? undefined}
            onSelect={nodeId => {
              applyDraft(setStop(draft, sheet.slot, nodeId));
              onListSelect();
            }}
            onClose={closeSheet}
          />
        );
      case 'chooser':
        return (
          <StationPickerSheet
            title="Which station?"
            nodes={sheet.nodes}
            onSelect={nodeId => selectNodes([nodeId])}
            onClose={closeSheet}
          />
        );
      case 'menu':
        return (
          <StationMenuSheet
            node={sheet.node}
            draft={draft}
            onChange={applyDraft}
            onClose={closeSheet}
          />
        );
    }
  }

  return {
    sheet: openSheet && renderSheet(openSheet),
    openList: slot => setOpenSheet({ type: 'list', slot }),
    handleMapTap: tap => selectNodes(tap.nodeIds),
  };
}
