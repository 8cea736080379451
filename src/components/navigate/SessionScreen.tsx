import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  describeDestination,
  describeProgress,
  getCurrentStep,
  type Session,
} from '../../lib/session';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { EscapeButton } from '../common/EscapeButton';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { HoldButton } from './HoldButton';
import { WaypointProgress } from './WaypointProgress';

function HoldEscapeButton({ caveId }: { caveId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <HoldButton
      label="Hold to escape"
      fill="escapeButton"
      progressColor="onEscapeButton"
      onHold={() => navigation.navigate('Escape', { caveId })}
      style={styles.holdEscape}
    >
      <Icon icon={LogOut} color="onEscapeButton" />
      <View>
        <AppText variant="captionBold" color="onEscapeButton" maxFontSizeMultiplier={1}>
          Hold to
        </AppText>
        <AppText variant="heading" color="onEscapeButton" maxFontSizeMultiplier={1}>
          Escape
        </AppText>
      </View>
    </HoldButton>
  );
}

interface SessionScreenProps {
  session: Session;
  children: ReactNode;
}

/** The header and the progress bar that guidance and arrival share. */
export function SessionScreen({ session, children }: SessionScreenProps): ReactElement {
  const { caveId, isTouchLocked, currentIndex, itinerary } = session;
  return (
    <Screen
      title={describeProgress(session)}
      subtitle={describeDestination(session)}
      backButton="close"
      backLabel="End navigation"
      // Guidance has room for one notice, and ranks a failed write among the others.
      hasSaveFailureBanner={getCurrentStep(session) === undefined}
      actions={
        isTouchLocked ? <HoldEscapeButton caveId={caveId} /> : <EscapeButton caveId={caveId} />
      }
    >
      <WaypointProgress reachedCount={currentIndex + 1} totalCount={itinerary.waypoints.length} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  holdEscape: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});
