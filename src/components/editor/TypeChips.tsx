import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NODE_TYPE_NAMES, PASSAGE_TYPE_NAMES } from '../../lib/cave/names';
import { NODE_TYPES, PASSAGE_TYPES, type NodeType, type PassageType } from '../../lib/cave/types';
import { Chip } from '../common/Chip';
import { useMapStyle } from '../map/useMapStyle';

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
  const { colors } = useMapStyle();
  return PASSAGE_TYPES.map(type => (
    <Chip
      key={type}
      role="radio"
      label={type === 'water' && isSump ? 'Sump' : PASSAGE_TYPE_NAMES[type]}
      leading={
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.passage[type], borderColor: colors.casing },
          ]}
        />
      }
      isSelected={type === value}
      onPress={() => onChange(type)}
    />
  ));
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5 },
});
