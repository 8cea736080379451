import LogOut from 'lucide-react-native/icons/log-out';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { describePathTotals, type EscapeOffer } from '../../lib/session';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const GOALS = {
  exit: { icon: LogOut, label: 'Confirm and escape' },
  refuge: { icon: Tent, label: 'Go to the refuge' },
};

interface EscapeOfferButtonProps {
  offer: EscapeOffer;
  isPrimary: boolean;
  onPress: () => void;
}

export function EscapeOfferButton({
  offer,
  isPrimary,
  onPress,
}: EscapeOfferButtonProps): ReactElement {
  const styles = useStyles();
  const { settings } = useSettings();
  const { icon, label } = GOALS[offer.goalType];
  const summary = `${describePathTotals(offer.path, settings)} to ${offer.destinationName}`;
  const hasRefugeWarning = offer.goalType === 'refuge' && offer.crossesHighFloodRisk;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={summary}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon icon={icon} color="onAccent" size={26} />
      <View style={styles.text}>
        <AppText variant="heading" color="onAccent">
          {label}
        </AppText>
        <AppText variant="caption" color="onAccent" numberOfLines={1}>
          {summary}
        </AppText>
        {hasRefugeWarning && (
          <AppText variant="captionBold" color={isPrimary ? 'onAccent' : 'warningText'}>
            Crosses high flood risk
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth, isHighContrast }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: SPACING.lg - 4,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.controlBorder,
  },
  primary: {
    minHeight: 72,
    borderColor: isHighContrast ? colors.border : colors.accent,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}));
