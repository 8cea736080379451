import type { ReactElement } from 'react';

import type { StopPicker } from '../../hooks/useStopPicker';
import type { CaveMap } from '../../lib/cave/types';
import {
  getStopNodeId,
  setStop,
  type RouteDraft,
  type StopSlot,
} from '../../lib/routing/routeDraft';
import { ChooserSheet } from '../editor/sheets/ChooserSheet';
import { StationPickerSheet } from '../map/StationPickerSheet';
import { StationMenuSheet } from './StationMenuSheet';

const LIST_TITLES: Record<StopSlot['role'], string> = {
  start: 'Choose the start',
  end: 'Choose the end',
  via: 'Choose a via point',
};

interface StopSheetsProps {
  caveMap: CaveMap;
  draft: RouteDraft;
  picker: StopPicker;
  onListSelect: () => void;
}

/** Shows the sheet that `picker` has open. */
export function StopSheets({
  caveMap,
  draft,
  picker,
  onListSelect,
}: StopSheetsProps): ReactElement | null {
  const { sheet, applyDraft, selectNodes, closeSheet } = picker;
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'list':
      return (
        <StationPickerSheet
          title={LIST_TITLES[sheet.slot.role]}
          nodes={caveMap.nodes}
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
        <ChooserSheet
          caveMap={caveMap}
          targets={sheet.nodes.map(({ id }) => ({ kind: 'node', nodeId: id }) as const)}
          onChoose={({ nodeId }) => selectNodes([nodeId])}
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
