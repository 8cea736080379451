import { useCallback, useEffect, useState } from 'react';

import { useLatestCallback } from '../../hooks/useLatestCallback';

interface EventQueue<Event> {
  enqueueEvent(event: Event): void;
  isEmpty: boolean;
}

/**
 * Handles one event per commit, in order. Events from the UI thread can arrive faster than React
 * renders, and each must see the state that the previous one produced.
 */
export function useEventQueue<Event>(handleEvent: (event: Event) => void): EventQueue<Event> {
  const [events, setEvents] = useState<readonly Event[]>([]);
  const handleLatest = useLatestCallback(handleEvent);
  useEffect(() => {
    if (events.length > 0) {
      setEvents(current => current.slice(1));
      handleLatest(events[0]);
    }
  }, [events, handleLatest]);
  const enqueueEvent = useCallback((event: Event) => setEvents(current => [...current, event]), []);
  return { enqueueEvent, isEmpty: events.length === 0 };
}
