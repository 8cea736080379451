import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TracerProgress } from '../../hooks/useSurveyTracer';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

interface FollowProgressProps {
  /** Null before the first report. */
  progress: TracerProgress | null;
  lineCount: number;
  onCancel: () => void;
}

export function FollowProgress({
  progress,
  lineCount,
  onCancel,
}: FollowProgressProps): ReactElement {
  const followingLabel =
    lineCount === 1 ? 'Following the passage…' : `Following ${lineCount} passages…`;
  const label = progress?.phase === 'preparing' ? 'Reading the survey…' : followingLabel;
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <AppText variant="captionBold">{label}</AppText>
        <ProgressBar label={label} fraction={progress?.fraction ?? 0} />
      </View>
      <Button
        label="Cancel"
        accessibilityLabel="Cancel following"
        variant="text"
        size="regular"
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: 12,
    borderRadius: RADII.field,
    boxShadow: FLOATING_SHADOW,
  },
  status: { flex: 1, gap: SPACING.xs },
});
