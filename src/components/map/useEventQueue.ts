import { useCallback, useEffect, useReducer, useRef } from 'react';

import { useLatestCallback } from '../../hooks/useLatestCallback';

/**
 * Returns a function that handles events in order, at most one per commit. Events from the UI thread
 * can arrive faster than React renders, and each must see the state that the previous one produced.
 * `onDrained` runs after the commit of the last event.
 */
export function useEventQueue<Event>(
  handleEvent: (event: Event) => void,
  onDrained: () => void,
): (event: Event) => void {
  /** The first event has been handled and awaits its commit. */
  const events = useRef<Event[]>([]);
  const [handledCount, countHandledEvent] = useReducer((count: number) => count + 1, 0);

  const handleFirstEvent = useLatestCallback(() => {
    if (events.current.length === 0) {
      onDrained();
      return;
    }
    countHandledEvent();
    handleEvent(events.current[0]);
  });

  useEffect(() => {
    events.current.shift();
    handleFirstEvent();
  }, [handledCount, handleFirstEvent]);

  return useCallback(
    event => {
      events.current.push(event);
      if (events.current.length === 1) {
        handleFirstEvent();
      }
    },
    [handleFirstEvent],
  );
}
