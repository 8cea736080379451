import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { FramingState } from '../../hooks/useSurveyImport';
import { SAVE_STEPS } from '../../services/surveyImport/saveSurvey';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

type Activity = NonNullable<FramingState['activity']>;

const ACTIVITY_TEXTS: Record<Activity, string> = {
  turningPage: 'Opening the page…',
  scaling: 'Reading the survey…',
  cropping: 'Preparing the map…',
  storing: 'Saving the cave…',
};

/** Covers the screen's body, so that nothing can be changed while work is in progress. */
export function ActivityOverlay({ activity }: { activity: Activity }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-modal
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Card>
        <View style={styles.row}>
          <ActivityIndicator color={colors.accentText} />
          <AppText variant="bodyBold" aria-live="polite" style={styles.text}>
            {ACTIVITY_TEXTS[activity]}
          </AppText>
        </View>
        {activity !== 'turningPage' && (
          <ProgressBar
            label="Import progress"
            fraction={(SAVE_STEPS.indexOf(activity) + 1) / (SAVE_STEPS.length + 1)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flexShrink: 1 },
});
