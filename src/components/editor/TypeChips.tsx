import type { ReactElement } from 'react';
import { NODE_TYPE_NAMES, PASSAGE_TYPE_NAMES } from '../../lib/cave/names';
import { NODE_TYPES, PASSAGE_TYPES, type NodeType, type PassageType } from '../../lib/cave/types';
import { Chip } from '../common/Chip';
import { NodeSymbol } from '../map/NodeSymbol';
import { PassageSwatch } from '../map/PassageSwatch';

const NODE_TYPE_CHOICES: Record<NodeType, string> = { ...NODE_TYPE_NAMES, exit: 'Entrance/exit' };

interface TypeChipsProps<Type> {
  value: Type | null;
  onChange: (type: Type) => void;
}

/** The parent lays the chips out. */
export function NodeTypeChips({ value, onChange }: TypeChipsProps<NodeType>): ReactElement[] {
  return NODE_TYPES.map(type => (
    <Chip
      key={type}
      role="radio"
      label={NODE_TYPE_CHOICES[type]}
      leading={<NodeSymbol type={type} />}
      isSelected={type === value}
      onPress={() => onChange(type)}
    />
  ));
}

interface PassageTypeChipsProps extends TypeChipsProps<PassageType> {
  /** Shows the water chip as a sump. */
  isSump?: boolean;
}

/** The parent lays the chips out. */
export function PassageTypeChips({
  value,
  isSump = false,
  onChange,
}: PassageTypeChipsProps): ReactElement[] {
  return PASSAGE_TYPES.map(type => (
    <Chip
      key={type}
      role="radio"
      label={type === 'water' && isSump ? 'Sump' : PASSAGE_TYPE_NAMES[type]}
      leading={<PassageSwatch type={type} isImpassable={type === 'water' && isSump} />}
      isSelected={type === value}
      onPress={() => onChange(type)}
    />
  ));
}
