import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactElement } from 'react';

import { UnavailableCaveMap } from '../components/cave/UnavailableCaveMap';
import { Button } from '../components/common/Button';
import { MessageState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { EscapePlanner } from '../components/escape/EscapePlanner';
import { useSession } from '../context/SessionContext';
import { ThemeProvider } from '../context/ThemeContext';
import { useCaveMap } from '../hooks/useCaveMap';
import type { CaveMap } from '../lib/cave/types';
import { buildSnapshotMap, getTrip, NO_EXIT_MESSAGE } from '../lib/session';
import type { ScreenProps } from '../navigation/types';

function hasExitOrRefuge({ nodes }: CaveMap): boolean {
  return nodes.some(node => node.type === 'exit' || node.isRefuge);
}

export function EscapeScreen({ navigation, route }: ScreenProps<'Escape'>): ReactElement {
  const { caveId } = route.params;
  const { session } = useSession();
  const loadResult = useCaveMap(caveId);
  // Both are fixed at mount, because confirming replaces the session while this screen closes.
  const [trip] = useState(() => {
    const isNavigating = navigation.getState().routes.some(({ name }) => name === 'Navigate');
    return getTrip(session, caveId, { isNavigating, now: new Date() });
  });
  const [snapshotMap] = useState(() => trip && buildSnapshotMap(trip.session));

  // A slow or failing read must not delay an escape, so the snapshot also stands in while loading.
  const isCaveUnreadable = loadResult.status !== 'ready';
  const caveMap = isCaveUnreadable ? snapshotMap : loadResult.caveMap;

  return (
    <ThemeProvider paletteName="escape">
      {caveMap ? (
        <Screen
          title="Escape"
          subtitle={caveMap.cave.name}
          backButton="close"
          backLabel="Cancel escape"
          // The choices need the height, and Navigate reports the failure next.
          hasSaveFailureBanner={false}
        >
          {isCaveUnreadable || hasExitOrRefuge(caveMap) ? (
            <EscapePlanner
              caveMap={caveMap}
              trip={trip}
              onRetryLoad={isCaveUnreadable ? loadResult.retry : undefined}
            />
          ) : (
            <MessageState
              icon={DoorClosed}
              tone="warning"
              title={NO_EXIT_MESSAGE}
              message="Go out the way you came in. If water is rising and that way is cut off, climb to a high, dry place and wait."
            >
              <Button label="Close" onPress={() => navigation.goBack()} />
            </MessageState>
          )}
        </Screen>
      ) : (
        isCaveUnreadable && <UnavailableCaveMap title="Escape" result={loadResult} />
      )}
    </ThemeProvider>
  );
}
