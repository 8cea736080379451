import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface SettingSliderProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  /** A multiple of 0.1. */
  step: number;
  formatValue: (value: number) => string;
  /** Called when a drag ends or a step button is pressed. */
  onChange: (value: number) => void;
}

/** A slider between step buttons, which are easier to use in gloves. */
export function SettingSlider({
  label,
  value,
  range,
  step,
  formatValue,
  onChange,
}: SettingSliderProps): ReactElement {
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function commitValue(newValue: number): void {
    setDraggedValue(null);
    // The native slider reports single-precision floats.
    onChange(Math.round(newValue * 10) / 10);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="captionBold" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyBold">{formatValue(draggedValue ?? value)}</AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= range.min}
          onPress={() => commitValue(value - step)}
        />
        <Slider
          accessibilityLabel={label}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          minimumTrackTintColor={colors.accentText}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.accentText}
          onValueChange={setDraggedValue}
          onSlidingComplete={commitValue}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= range.max}
          onPress={() => commitValue(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  slider: { flex: 1, height: TOUCH_TARGET.regular },
});
