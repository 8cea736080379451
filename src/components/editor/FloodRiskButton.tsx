import type { ReactElement } from 'react';
import { createStyleHook } from '../../hooks/createStyleHook';
import { FLOOD_RISK_NAMES } from '../../lib/cave/names';
import { FLOOD_RISKS, type FloodRisk } from '../../lib/cave/types';
import type { Palette } from '../../styles/palettes';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TEXT_COLORS: Record<FloodRisk, keyof Palette> = {
  none: 'text',
  low: 'onWarning',
  high: 'onDanger',
};

interface FloodRiskButtonProps {
  value: FloodRisk;
  onChange: (floodRisk: FloodRisk) => void;
}

/** Shows the flood risk of new passages. Each press selects the next risk. */
export function FloodRiskButton({ value, onChange }: FloodRiskButtonProps): ReactElement {
  const styles = useStyles();
  const nextRisk = FLOOD_RISKS[(FLOOD_RISKS.indexOf(value) + 1) % FLOOD_RISKS.length];
  return (
    <Touchable
      aria-label={`Flood risk: ${FLOOD_RISK_NAMES[value]}`}
      accessibilityHint={`Changes it to ${FLOOD_RISK_NAMES[nextRisk]}`}
      onPress={() => onChange(nextRisk)}
      style={[styles.button, styles[value]]}
    >
      <AppText variant="caption" color={TEXT_COLORS[value]}>
        Flood
      </AppText>
      <AppText variant="captionBold" color={TEXT_COLORS[value]}>
        {FLOOD_RISK_NAMES[value]}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET.large,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth,
    borderColor: colors.border,
  },
  none: { backgroundColor: colors.background },
  low: { backgroundColor: colors.warning },
  high: { backgroundColor: colors.danger },
}));
