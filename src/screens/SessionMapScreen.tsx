import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { EscapeButton } from '../components/common/EscapeButton';
import { Panel, PANEL_OVERLAP } from '../components/common/Panel';
import { Screen } from '../components/common/Screen';
import { CaveMapView } from '../components/map/CaveMapView';
import { CompassButton } from '../components/map/CompassButton';
import { MapButton } from '../components/map/MapButton';
import type { CaveMapViewHandle } from '../components/map/types';
import { SessionGate } from '../components/navigate/SessionGate';
import { StepInstruction } from '../components/navigate/StepInstruction';
import { useSessionCaveMap } from '../hooks/useSessionCaveMap';
import {
  buildSessionLines,
  buildSessionMarkers,
  describeDestination,
  describeProgress,
  getCurrentStep,
  getCurrentWaypoint,
  type Session,
} from '../lib/session';

function SessionMapContent({ session }: { session: Session }): ReactElement {
  const mapRef = useRef<CaveMapViewHandle>(null);
  const { caveMap } = useSessionCaveMap(session);
  const { steps } = session.itinerary;
  const lines = useMemo(() => buildSessionLines(session, caveMap), [session, caveMap]);
  const markers = useMemo(() => buildSessionMarkers(session), [session]);
  const routePoints = useMemo(() => steps.flatMap(({ points }) => points), [steps]);
  const step = getCurrentStep(session);
  const waypoint = getCurrentWaypoint(session);

  return (
    <Screen
      title={describeProgress(session)}
      subtitle={describeDestination(session)}
      actions={<EscapeButton caveId={session.caveId} />}
    >
      <CaveMapView
        ref={mapRef}
        caveMap={caveMap}
        lines={lines}
        markers={markers}
        isMuted={session.mode === 'escape'}
        fitPoints={routePoints}
        insets={{ bottom: PANEL_OVERLAP }}
        controlSize="large"
        rightControls={
          <>
            <CompassButton />
            <MapButton
              icon={LocateFixed}
              label="Show my position"
              onPress={() => mapRef.current?.zoomToPoints(step?.points ?? [waypoint])}
            />
          </>
        }
      />
      <Panel style={styles.panel}>
        <ScrollView style={styles.scrollView}>
          {step ? (
            <StepInstruction session={session} step={step} layout="complete" />
          ) : (
            <AppText variant="title">End of the route: {waypoint.name}</AppText>
          )}
        </ScrollView>
      </Panel>
    </Screen>
  );
}

export function SessionMapScreen(): ReactElement {
  return <SessionGate>{session => <SessionMapContent session={session} />}</SessionGate>;
}

const styles = StyleSheet.create({
  panel: { maxHeight: '50%' },
  scrollView: { flexGrow: 0 },
});
