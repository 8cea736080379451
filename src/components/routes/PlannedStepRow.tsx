import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { formatStepText, getStepHazards, type RouteStep } from '../../lib/routing';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { PassageSwatch } from '../map/PassageSwatch';
import { HAZARD_NAMES } from './routeTexts';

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
  // The step's text already names its passage type.
  const hazards = getStepHazards(step).filter(hazard => hazard !== step.passageType);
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
        {hazards.length > 0 && (
          <AppText variant="captionBold" color="warningText">
            {hazards.map(hazard => HAZARD_NAMES[hazard]).join(' · ')}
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
