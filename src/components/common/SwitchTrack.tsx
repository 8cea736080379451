import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../styles/theme';

/** The appearance of a switch. The enclosing control handles the press and has the role. */
export function SwitchTrack({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isHighContrast }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: colors.accent,
    borderColor: isHighContrast ? colors.border : colors.accent,
  },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  thumbOn: { backgroundColor: colors.onAccent },
}));
