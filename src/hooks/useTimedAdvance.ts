import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { computeResumeDurationMs, WARNING_LEAD_MS } from '../lib/session';

interface TimedAdvanceOptions {
  /** A change restarts the countdown at `durationMs`. */
  countdownKey: string;
  durationMs: number;
  /** While false, the countdown keeps its remaining time. */
  isRunning: boolean;
  onWarning: () => void;
  onElapsed: () => void;
}

/** Returns the time at which `onElapsed` is due, or null while the countdown is stopped. */
export function useTimedAdvance({
  countdownKey,
  durationMs,
  isRunning,
  onWarning,
  onElapsed,
}: TimedAdvanceOptions): number | null {
  const remainingMsRef = useRef(durationMs);
  const [deadlineMs, setDeadlineMs] = useState<number | null>(null);
  const handleWarning = useEffectEvent(onWarning);
  const handleElapsed = useEffectEvent(onElapsed);

  // React runs every cleanup before any effect, so this overrides the time stored below.
  useEffect(() => {
    remainingMsRef.current = durationMs;
  }, [countdownKey, durationMs]);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const nextDeadlineMs = Date.now() + remainingMsRef.current;
    setDeadlineMs(nextDeadlineMs);
    // The warning starts the second timeout, so a late warning still precedes the advance in full.
    let timeoutId = setTimeout(() => {
      handleWarning();
      timeoutId = setTimeout(() => handleElapsed(), WARNING_LEAD_MS);
    }, remainingMsRef.current - WARNING_LEAD_MS);

    return () => {
      clearTimeout(timeoutId);
      remainingMsRef.current = computeResumeDurationMs(nextDeadlineMs, Date.now());
      setDeadlineMs(null);
    };
  }, [countdownKey, durationMs, isRunning]);

  return deadlineMs;
}
