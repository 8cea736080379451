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
import { MAX_FONT_SCALE, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { StepDetails } from './StepDetails';

const MAX_HEADLINE_FONT_SIZE = 30;
const HEADLINE_HEIGHT_DP = 36;

/** An upper estimate of the mean character width of the step text, in ems. */
const CHARACTER_WIDTH_EM = 0.54;

/** A line count of undefined is unlimited. One line of details holds the turn and every hazard. */
const LAYOUTS = {
  complete: { nameLineCount: undefined, detailLineCount: undefined, maxFontScale: MAX_FONT_SCALE },
  tall: { nameLineCount: 1, detailLineCount: 4, maxFontScale: MAX_FONT_SCALE },
  short: { nameLineCount: 1, detailLineCount: 2, maxFontScale: MAX_FONT_SCALE },
  compact: { nameLineCount: 1, detailLineCount: 1, maxFontScale: 1 },
};

export type InstructionLayout = keyof typeof LAYOUTS;

interface StepInstructionProps {
  session: Session;
  step: RouteStep;
  layout: InstructionLayout;
}

export function StepInstruction({ session, step, layout }: StepInstructionProps): ReactElement {
  const { lengthUnit } = useSettings().settings;
  const { width } = useWindowDimensions();
  const { nameLineCount, detailLineCount, maxFontScale } = LAYOUTS[layout];
  const nameProps = {
    numberOfLines: nameLineCount,
    maxFontSizeMultiplier: maxFontScale,
    style: styles.name,
  };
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
        <View
          accessible
          aria-label={`From ${currentName} to ${nextName}`}
          style={[styles.waypoints, layout === 'complete' && styles.wrapping]}
        >
          <AppText color="textSecondary" {...nameProps}>
            {currentName}
          </AppText>
          <View>
            <Icon icon={ArrowRight} color="textSecondary" size={18} />
          </View>
          <AppText variant="bodyBold" {...nameProps}>
            {nextName}
          </AppText>
        </View>
        {isPositionEstimated(session) && (
          <AppText variant="captionBold" color="warningText" maxFontSizeMultiplier={maxFontScale}>
            Position estimated by the timer
          </AppText>
        )}
        <StepDetails
          step={step}
          turnText={turnDeg === null ? undefined : describeTurn(turnDeg)}
          numberOfLines={detailLineCount}
          maxFontScale={maxFontScale}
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
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  name: { flexShrink: 1, fontSize: 17 },
});
