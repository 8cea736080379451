import { Fragment, type ReactElement } from 'react';

import { listStepHazardNames, type RouteStep } from '../../lib/routing';
import type { Palette } from '../../styles/palettes';
import { MAX_FONT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';

interface Detail {
  text: string;
  color: keyof Palette;
  variant: 'bodyBold' | 'body';
}

interface StepDetailsProps {
  step: RouteStep;
  turnText?: string;
  /** The note comes last, so that it is truncated before a hazard is. */
  numberOfLines?: number;
  maxFontScale?: number;
}

/** The turn, the hazards and the note of a step, as one paragraph. */
export function StepDetails({
  step,
  turnText = '',
  numberOfLines,
  maxFontScale = MAX_FONT_SCALE,
}: StepDetailsProps): ReactElement | null {
  const allDetails: Detail[] = [
    { text: turnText, color: 'accentText', variant: 'bodyBold' },
    ...listStepHazardNames(step).map((text): Detail => ({
      text,
      color: 'warningText',
      variant: 'bodyBold',
    })),
    { text: step.note.replace(/\s+/g, ' '), color: 'textSecondary', variant: 'body' },
  ];
  const details = allDetails.filter(detail => detail.text !== '');
  if (details.length === 0) {
    return null;
  }
  return (
    <AppText
      color="textSecondary"
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={maxFontScale}
    >
      {details.map(({ text, color, variant }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <AppText variant={variant} color={color} maxFontSizeMultiplier={maxFontScale}>
            {text}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
