import type { ReactElement } from 'react';
import { useSettings } from '../../../context/SettingsContext';
import { convertNodeToBend, getRecord } from '../../../lib/editing';
import { describeDeletion, getSelectedPassages } from '../../../lib/editing/editor';
import { StationPickerSheet } from '../../map/StationPickerSheet';
import type { EditorProps } from '../types';
import { ChooserSheet } from './ChooserSheet';
import { DeletionSheet } from './DeletionSheet';
import { EditorMenuSheet } from './EditorMenuSheet';
import { HelpSheet } from './HelpSheet';
import { PassageSheet } from './PassageSheet';
import { PitchLengthSheet } from './PitchLengthSheet';
import { RestyleSheet } from './RestyleSheet';
import { StationSheet } from './StationSheet';
import { SumpSheet } from './SumpSheet';

interface EditorSheetsProps extends EditorProps {
  onFocusNodes: (nodeIds: readonly string[]) => void;
}

/** Shows the sheet that the editor's state names. Every action closes or replaces it. */
export function EditorSheets({
  editor,
  dispatch,
  onFocusNodes,
}: EditorSheetsProps): ReactElement | null {
  const unit = useSettings().settings.lengthUnit;
  const { caveMap } = editor;
  const { sheet } = editor.state;
  const onClose = (): void => dispatch({ type: 'setSheet', sheet: null });

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'chooser':
      return (
        <ChooserSheet
          caveMap={caveMap}
          targets={sheet.targets}
          onChoose={target => dispatch({ type: 'chooseTarget', target })}
          onClose={onClose}
        />
      );
    case 'node': {
      const { nodeId } = sheet;
      const canBecomeBend = convertNodeToBend(caveMap, nodeId) !== caveMap;
      return (
        <StationSheet
          node={getRecord(caveMap.nodes, nodeId)}
          onSave={details => dispatch({ type: 'saveNode', nodeId, details })}
          onConvertToBend={
            canBecomeBend ? () => dispatch({ type: 'convertNodeToBend', nodeId }) : undefined
          }
          onClose={onClose}
        />
      );
    }
    case 'passage': {
      const { passageId } = sheet;
      return (
        <PassageSheet
          caveMap={caveMap}
          passage={getRecord(caveMap.passages, passageId)}
          unit={unit}
          onSave={(details, isReversed) =>
            dispatch({ type: 'savePassage', passageId, details, isReversed })
          }
          onClose={onClose}
        />
      );
    }
    case 'pitchLength':
      return (
        <PitchLengthSheet
          unit={unit}
          onSubmit={lengthM => dispatch({ type: 'drawPitch', target: sheet.target, lengthM })}
          onClose={onClose}
        />
      );
    case 'sump':
      return (
        <SumpSheet
          onAnswer={isImpassable =>
            dispatch({ type: 'setStyle', changes: { type: 'water', isImpassable } })
          }
          onClose={onClose}
        />
      );
    case 'restyle':
      return (
        <RestyleSheet
          caveMap={caveMap}
          passages={getSelectedPassages(editor)}
          unit={unit}
          onApply={restyle => dispatch({ type: 'restyleSelection', restyle })}
          onClose={onClose}
        />
      );
    case 'deletion':
      return (
        <DeletionSheet
          subject={describeDeletion(caveMap, sheet.target)}
          routeNames={sheet.routeNames}
          onConfirm={() => dispatch({ type: 'confirmDeletion', target: sheet.target })}
          onClose={onClose}
        />
      );
    case 'search':
      return (
        <StationPickerSheet
          title="Find a station"
          nodes={caveMap.nodes}
          onSelect={nodeId => {
            dispatch({ type: 'showNode', nodeId });
            onFocusNodes([nodeId]);
          }}
          onClose={onClose}
        />
      );
    case 'menu':
      return <EditorMenuSheet editor={editor} dispatch={dispatch} />;
    case 'help':
      return <HelpSheet onClose={onClose} />;
  }
}
