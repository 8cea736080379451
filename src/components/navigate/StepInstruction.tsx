import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { formatStepText, type RouteStep } from '../../lib/routing';
import {
  describeTurn,
  getCurrentTurnDeg,
  isPositionEstimated,
  type Session,
} from '../../lib/session';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { StepDetails } from './StepDetails';

const MAX_HEADLINE_FONT_SIZE = 30;
const HEADLINE_HEIGHT_DP = 36;

/** An upper estimate of the mean character width of the step text, in ems. */
const CHARACTER_WIDTH_EM = 0.54;

/** A window at least this tall has room for a longer note. */
const TALL_WINDOW_HEIGHT_DP = 760;

interface StepInstructionProps {
  session: Session;
  step: RouteStep;
}

export function StepInstruction({ session, step }: StepInstructionProps): ReactElement {
  const { lengthUnit } = useSettings().settings;
  const { width, height } = useWindowDimensions();
  const { waypoints } = session.itinerary;
  const currentName = waypoints[session.currentIndex].name;
  const nextName = waypoints[session.currentIndex + 1].name;
  const turnDeg = getCurrentTurnDeg(session);
  const headline = formatStepText(step, lengthUnit);
  const fontSize = Math.min(
    MAX_HEADLINE_FONT_SIZE,
    (width - 2 * SPACING.md) / (headline.length * CHARACTER_WIDTH_EM),
  );

  return (
    <View style={styles.clip}>
      <View aria-live="polite" style={styles.instruction}>
        <AppText
          variant="figure"
          role="heading"
          maxFontSizeMultiplier={1}
          style={[styles.headline, { fontSize }]}
        >
          {headline}
        </AppText>
        <View accessible aria-label={`From ${currentName} to ${nextName}`} style={styles.waypoints}>
          <AppText color="textSecondary" numberOfLines={1} style={styles.name}>
            {currentName}
          </AppText>
          <View>
            <Icon icon={ArrowRight} color="textSecondary" size={18} />
          </View>
          <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
            {nextName}
          </AppText>
        </View>
        {isPositionEstimated(session) && (
          <AppText variant="captionBold" color="warningText" numberOfLines={1}>
            Position estimated by the timer
          </AppText>
        )}
        <StepDetails
          step={step}
          turnText={turnDeg === null ? undefined : describeTurn(turnDeg)}
          numberOfLines={height >= TALL_WINDOW_HEIGHT_DP ? 4 : 2}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // If Navigate runs out of height, the note is clipped before any warning or control.
  clip: { flexShrink: 1, overflow: 'hidden', minHeight: HEADLINE_HEIGHT_DP },
  instruction: { gap: 2 },
  headline: { lineHeight: HEADLINE_HEIGHT_DP },
  waypoints: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, fontSize: 17 },
});
