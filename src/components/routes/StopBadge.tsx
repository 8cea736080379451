import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../hooks/createStyleHook';
import { getStopSymbol } from '../../lib/planning/routeTexts';
import type { StopSlot } from '../../lib/routing/routeDraft';
import { RADII } from '../../styles/theme';
import { AppText } from '../common/AppText';

export const STOP_BADGE_SIZE_DP = 28;

export function StopBadge({ slot }: { slot: StopSlot }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="captionBold" allowFontScaling={false}>
        {getStopSymbol(slot)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STOP_BADGE_SIZE_DP,
    height: STOP_BADGE_SIZE_DP,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
}));
