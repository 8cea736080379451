import { useState, type ReactElement } from 'react';
import { getNodeName } from '../../../lib/cave/names';
import { parseLabel } from '../../../lib/cave/parseText';
import type { CaveNode } from '../../../lib/cave/types';
import type { NodeDetails } from '../../../lib/editing';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { SwitchRow } from '../../common/SwitchRow';
import { TextField } from '../../common/TextField';
import { ChipGroup } from '../ChipGroup';
import { NodeTypeChips } from '../TypeChips';

interface StationSheetProps {
  node: CaveNode;
  onSave: (details: NodeDetails) => void;
  /** Omitted if the node cannot become a bend. */
  onConvertToBend?: () => void;
  onClose: () => void;
}

export function StationSheet({
  node,
  onSave,
  onConvertToBend,
  onClose,
}: StationSheetProps): ReactElement {
  const [type, setType] = useState(node.type);
  const [labelText, setLabelText] = useState(node.label);
  const [isRefuge, setIsRefuge] = useState(node.isRefuge);
  const label = parseLabel(labelText);
  const isChanged = type !== node.type || labelText !== node.label || isRefuge !== node.isRefuge;

  function saveStation(): void {
    if (!isChanged) {
      onClose();
    } else if ('text' in label) {
      onSave({ type, label: label.text, isRefuge });
    }
  }

  return (
    <Sheet
      title={getNodeName(node)}
      hasUnsavedInput={isChanged}
      onClose={onClose}
      footer={<Button label="Save" onPress={saveStation} />}
    >
      <TextField
        label="Label"
        value={labelText}
        placeholder={getNodeName({ ...node, type, label: '' })}
        error={'error' in label ? label.error : null}
        autoCapitalize="words"
        onChangeText={setLabelText}
      />
      <ChipGroup label="Type">
        <NodeTypeChips value={type} onChange={setType} />
      </ChipGroup>
      <SwitchRow
        label="Refuge"
        description="A high, dry place to wait out a flood"
        value={isRefuge}
        onChange={setIsRefuge}
      />
      {onConvertToBend && !isChanged && (
        <Button
          label="Turn into a bend"
          variant="secondary"
          size="regular"
          onPress={onConvertToBend}
        />
      )}
    </Sheet>
  );
}
