import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionDispatch } from '../../hooks/useSessionDispatch';
import { isPositionEstimated, type Session } from '../../lib/session';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { UnlockButton } from './AdvanceButtons';
import { ArrivalSummary } from './ArrivalSummary';
import { RouteBackButton } from './RouteBackButton';
import { SessionLog } from './SessionLog';

function ArrivalActions({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useSessionDispatch();
  const { waypoints, steps } = session.itinerary;
  const isRoundTrip = waypoints[0].nodeId === waypoints[steps.length].nodeId;
  const isEstimated = isPositionEstimated(session);
  return (
    <>
      {session.mode === 'normal' && !isRoundTrip && !isEstimated && (
        <RouteBackButton session={session} />
      )}
      <ButtonRow>
        <Button
          label="Back"
          variant="secondary"
          icon={ChevronLeft}
          isDisabled={steps.length === 0}
          onPress={() => dispatch({ type: 'goBack' })}
        />
        {isEstimated ? (
          <Button
            label="I am here"
            icon={MapPin}
            onPress={() => dispatch({ type: 'jump', index: steps.length })}
          />
        ) : (
          <Button
            label="Finish"
            variant="secondary"
            icon={Check}
            onPress={() => navigation.goBack()}
          />
        )}
      </ButtonRow>
    </>
  );
}

/** The body of Navigate at the final waypoint. */
export function ArrivalView({ session }: { session: Session }): ReactElement {
  return (
    <SessionLog
      session={session}
      header={
        <View style={styles.header}>
          <ArrivalSummary session={session} />
          {session.isTouchLocked ? <UnlockButton /> : <ArrivalActions session={session} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });
