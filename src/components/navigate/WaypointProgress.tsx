import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../hooks/createStyleHook';
import { SPACING } from '../../styles/theme';

/** Above this count the segments are too short to tell apart, and the bar is continuous. */
const MAX_SEGMENT_COUNT = 20;

interface WaypointProgressProps {
  reachedCount: number;
  totalCount: number;
}

/** Decorative: the header's title gives the same figures. */
export function WaypointProgress({
  reachedCount,
  totalCount,
}: WaypointProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {totalCount <= MAX_SEGMENT_COUNT ? (
        Array.from({ length: totalCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < reachedCount && styles.reached]} />
        ))
      ) : (
        <View style={styles.segment}>
          <View style={[styles.reached, { width: `${(100 * reachedCount) / totalCount}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isHighContrast }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: isHighContrast ? colors.disabled : colors.border,
  },
  reached: {
    height: 6,
    borderRadius: 3,
    backgroundColor: isHighContrast ? colors.accentText : colors.accent,
  },
}));
