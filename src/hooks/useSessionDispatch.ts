import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { applySessionEvent, type SessionEvent } from '../lib/session';
import { playAdvanceCue } from '../services/feedback';

/** Returns a function that applies an event, and confirms an advance by vibration and tone. */
export function useSessionDispatch(): (event: SessionEvent) => void {
  const { feedback } = useServices();
  const { updateSession } = useSession();

  return event => {
    let isApplied = false;
    updateSession(session => {
      const nextSession = session && applySessionEvent(session, event, new Date().toISOString());
      isApplied = nextSession !== session;
      return nextSession;
    });
    if (isApplied && event.type === 'advance') {
      playAdvanceCue(feedback);
    }
  };
}
