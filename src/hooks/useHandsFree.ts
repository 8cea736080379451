import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import {
  computeStepDurationMs,
  getCurrentStep,
  isCurrentStepBlocked,
  type Session,
} from '../lib/session';
import { useIsInForeground } from './useIsInForeground';
import { useSessionDispatch } from './useSessionDispatch';
import { useShake } from './useShake';
import { useTimedAdvance } from './useTimedAdvance';

export interface HandsFree {
  /** When the next timed advance is due; null unless the countdown is running. */
  deadlineMs: number | null;
  isShakeUnavailable: boolean;
  /** True from a suspension until the caver confirms a waypoint or dismisses it. */
  wasSuspended: boolean;
  dismissSuspension(): void;
}

/** Advances `session` by shake or by timer, in the foreground only. */
export function useHandsFree(session: Session): HandsFree {
  const { feedback } = useServices();
  const { paceMPerMin } = useSettings().settings;
  const dispatch = useSessionDispatch();
  const isInForeground = useIsInForeground();
  // The waypoints that Escape offers must not change while the caver chooses.
  const isEscapeOpen = useNavigationState(state => state.routes[state.index].name === 'Escape');

  const { id, log, handsFreeMode } = session;
  const step = getCurrentStep(session);
  const isOn = handsFreeMode !== 'off' && session.state === 'active';
  const isRunning = isOn && isInForeground && !isEscapeOpen && !isCurrentStepBlocked(session);

  const { isUnavailable } = useShake({
    isEnabled: isRunning && handsFreeMode === 'shake',
    onShake: () => dispatch({ type: 'advance', source: 'shake' }),
  });

  const deadlineMs = useTimedAdvance({
    countdownKey: [id, log.length, step?.passageId, handsFreeMode].join('/'),
    durationMs: step ? computeStepDurationMs(step, paceMPerMin) : 0,
    isRunning: isRunning && handsFreeMode === 'timed',
    onWarning: () => feedback.vibrate('warning'),
    onElapsed: () => dispatch({ type: 'advance', source: 'timed' }),
  });

  const confirmationKey = [id, log.filter(entry => !entry.isEstimate).length].join('/');
  // Hands-free is on at mount only for a session that was restored after the app was killed.
  const [suspensionKey, setSuspensionKey] = useState(isOn ? confirmationKey : null);
  useEffect(() => {
    if (isOn && !isInForeground) {
      setSuspensionKey(confirmationKey);
    }
  }, [confirmationKey, isInForeground, isOn]);

  return {
    deadlineMs,
    isShakeUnavailable: isUnavailable && handsFreeMode === 'shake',
    wasSuspended: suspensionKey === confirmationKey,
    dismissSuspension: () => setSuspensionKey(null),
  };
}
