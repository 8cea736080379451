import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { formatStepText, listStepHazardNames, type RouteStep } from '../../lib/routing';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { PassageSwatch } from '../map/PassageSwatch';

interface PlannedStepRowProps {
  step: RouteStep;
  stepNumber: number;
  destinationName: string;
}

export function PlannedStepRow({
  step,
  stepNumber,
  destinationName,
}: PlannedStepRowProps): ReactElement {
  const { lengthUnit } = useSettings().settings;
  const hazardNames = listStepHazardNames(step);
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyBold" color="textSecondary" align="center" style={styles.number}>
        {stepNumber}
      </AppText>
      <View style={styles.text}>
        <AppText variant="bodyBold">{formatStepText(step, lengthUnit)}</AppText>
        <AppText variant="caption" color="textSecondary">
          to {destinationName}
        </AppText>
        {hazardNames.length > 0 && (
          <AppText variant="captionBold" color="warningText">
            {hazardNames.join(' · ')}
          </AppText>
        )}
        {step.note !== '' && <AppText variant="caption">{step.note}</AppText>}
      </View>
      <PassageSwatch type={step.passageType} floodRisk={step.floodRisk} isOneWay={step.oneWay} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: SPACING.sm },
  number: { minWidth: SPACING.lg },
  text: { flex: 1 },
});
