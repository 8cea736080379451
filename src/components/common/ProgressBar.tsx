import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../styles/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.disabled,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accentText },
}));
