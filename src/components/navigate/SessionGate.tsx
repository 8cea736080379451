import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement, ReactNode } from 'react';

import { useSession } from '../../context/SessionContext';
import type { Session } from '../../lib/session';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';
import { SessionTheme } from './SessionTheme';

interface SessionGateProps {
  /** Renders the whole screen. It is called conditionally, so it must not call hooks. */
  children: (session: Session) => ReactNode;
}

/** Supplies the session and its palette to a screen that cannot work without one. */
export function SessionGate({ children }: SessionGateProps): ReactElement {
  const { session } = useSession();
  if (!session) {
    return (
      <Screen title="Navigate">
        <MessageState
          icon={RouteOff}
          title="No route in progress"
          message="Go back and choose a saved route to follow."
        />
      </Screen>
    );
  }
  return <SessionTheme session={session}>{children(session)}</SessionTheme>;
}
