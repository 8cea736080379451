import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useSessionDispatch } from '../../hooks/useSessionDispatch';
import { formatCountdown, WARNING_LEAD_MS, type Session } from '../../lib/session';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const HANDS_FREE_ICONS = { off: VibrateOff, shake: Vibrate, timed: Timer };
const COUNTDOWN_INTERVAL_MS = 1000;

/** Mount it with `deadlineMs` as its key. It is separate so that a tick renders nothing else. */
function Countdown({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  const remainingMs = deadlineMs - nowMs;
  return (
    <AppText
      role="timer"
      variant="bodyBold"
      color={remainingMs <= WARNING_LEAD_MS ? 'warningText' : 'accentText'}
      numberOfLines={1}
    >
      Next in {formatCountdown(remainingMs)}
    </AppText>
  );
}

interface SessionControlsProps {
  session: Session;
  /** When the next timed advance is due, if a countdown is running. */
  deadlineMs: number | null;
}

/** The hands-free switch, pause and the touch lock. */
export function SessionControls({ session, deadlineMs }: SessionControlsProps): ReactElement {
  const styles = useStyles();
  const dispatch = useSessionDispatch();
  const { handsFreeMethod } = useSettings().settings;
  const { handsFreeMode, isTouchLocked } = session;
  const isOn = handsFreeMode !== 'off';
  const isPaused = session.state === 'paused';
  const color = isOn ? 'accentText' : 'textSecondary';

  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-label="Hands-free"
        aria-checked={isOn}
        disabled={isTouchLocked}
        onPress={() =>
          dispatch({ type: 'setHandsFreeMode', handsFreeMode: isOn ? 'off' : handsFreeMethod })
        }
        style={[styles.toggle, isOn && styles.toggleOn]}
      >
        <View>
          <Icon icon={HANDS_FREE_ICONS[handsFreeMode]} color={color} size={20} />
        </View>
        {deadlineMs === null ? (
          <AppText variant="bodyBold" color={color} align="center" style={styles.toggleLabel}>
            Hands-free: {handsFreeMode}
          </AppText>
        ) : (
          <Countdown key={deadlineMs} deadlineMs={deadlineMs} />
        )}
      </Touchable>
      <IconButton
        icon={Pause}
        label="Pause"
        size="large"
        isSelected={isPaused}
        isDisabled={isTouchLocked}
        onPress={() => dispatch({ type: isPaused ? 'resume' : 'pause' })}
      />
      <IconButton
        icon={Lock}
        label="Lock the screen"
        size="large"
        isDisabled={isTouchLocked}
        onPress={() => dispatch({ type: 'lock' })}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  toggleOn: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
  toggleLabel: { flexShrink: 1, lineHeight: 19 },
}));
