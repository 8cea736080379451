import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Maps each value to its label, in display order. */
  options: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AppText variant="captionBold" color="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {(Object.keys(options) as Value[]).map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-label={options[option]}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.selected]}
          >
            <AppText
              variant={option === value ? 'bodyBold' : 'body'}
              color={option === value ? 'accentText' : 'text'}
              numberOfLines={1}
            >
              {options[option]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  container: { gap: 6 },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accentText },
}));
