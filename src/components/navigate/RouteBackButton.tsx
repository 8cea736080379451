import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';

import { useSession } from '../../context/SessionContext';
import { useSettings } from '../../context/SettingsContext';
import { useSessionCaveMap } from '../../hooks/useSessionCaveMap';
import { createSession, describePathTotals, planReturn, type Session } from '../../lib/session';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

/** Offers the way back to the first waypoint, or says that there is none. */
export function RouteBackButton({ session }: { session: Session }): ReactElement {
  const { updateSession } = useSession();
  const { settings } = useSettings();
  const { caveMap } = useSessionCaveMap(session);
  const plan = useMemo(() => planReturn(session, caveMap), [session, caveMap]);

  if (!plan) {
    return (
      <Banner
        tone="warning"
        message={`No route back to ${session.itinerary.waypoints[0].name}`}
        detail="Press Escape to look for another way out."
      />
    );
  }

  const startReturn = (): void =>
    updateSession(() =>
      createSession(caveMap, plan.path, {
        goal: plan.goal,
        startedAt: new Date().toISOString(),
        blockedPassageIds: session.blockedPassageIds,
        handsFreeMode: session.handsFreeMode,
      }),
    );

  return (
    <>
      <Button label="Route back" icon={Undo2} onPress={startReturn} />
      <AppText
        variant="caption"
        color={plan.isSameWay ? 'textSecondary' : 'warningText'}
        align="center"
      >
        {describePathTotals(plan.path, settings)} ·{' '}
        {plan.isSameWay ? 'the way you came' : 'not the way you came'}
      </AppText>
      {plan.newHazards !== null && <Banner tone="warning" message={plan.newHazards} />}
    </>
  );
}
