import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import {
  getFinalWaypoint,
  getLastMoveAt,
  isPositionEstimated,
  sumSteps,
  type Session,
} from '../../lib/session';
import { formatDuration, formatLength } from '../../lib/units';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';

const ARRIVALS = {
  node: { icon: Flag, title: 'You have arrived', advice: undefined },
  exit: { icon: DoorOpen, title: 'You have reached the exit', advice: undefined },
  refuge: {
    icon: Tent,
    title: 'You have reached the refuge',
    advice: 'Keep warm, save your light and wait for the water to fall.',
  },
};

export function ArrivalSummary({ session }: { session: Session }): ReactElement {
  const styles = useStyles();
  const { lengthUnit } = useSettings().settings;
  const { icon, title, advice } = ARRIVALS[session.goal.type];
  const isEstimated = isPositionEstimated(session);
  const length = formatLength(sumSteps(session.itinerary.steps).lengthM, lengthUnit);
  const elapsedMinutes = differenceInMinutes(getLastMoveAt(session), session.startedAt, {
    roundingMethod: 'ceil',
  });

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.badge}>
          <Icon icon={icon} color="onAccent" size={32} />
        </View>
        <AppText variant="heading" color="accentText" align="center" role="alert">
          {isEstimated ? 'By the timer, you should be at' : title}
        </AppText>
        <AppText variant="figure" align="center">
          {getFinalWaypoint(session).name}
        </AppText>
        <AppText color="textSecondary">
          {length} in {formatDuration(Math.max(0, elapsedMinutes))}
        </AppText>
      </View>
      {isEstimated && (
        <Banner
          tone="warning"
          message="This is an estimate"
          detail="If you are not there yet, press Back."
        />
      )}
      {advice !== undefined && !isEstimated && <Banner tone="info" message={advice} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: { alignItems: 'center', gap: 2, paddingTop: SPACING.md + 4, paddingBottom: SPACING.sm },
  badge: {
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
