import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../../hooks/createStyleHook';
import { useSessionDispatch } from '../../hooks/useSessionDispatch';
import { isCurrentStepBlocked, type Session } from '../../lib/session';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { HoldButton } from './HoldButton';

const WINDOW_HEIGHT_FRACTION = 0.25;

function useButtonHeight(): number {
  return Math.ceil(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
}

interface LargeButtonProps {
  label: string;
  icon: IconComponent;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function LargeButton({
  label,
  icon,
  isPrimary = false,
  isDisabled = false,
  onPress,
}: LargeButtonProps): ReactElement {
  const styles = useStyles();
  const height = useButtonHeight();
  const enabledColor = isPrimary ? 'onAccent' : 'text';
  const color = isDisabled ? 'onDisabled' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { height },
        isPrimary ? styles.wide : styles.narrow,
        isPrimary && !isDisabled && styles.primary,
      ]}
    >
      <Icon icon={icon} color={color} size={48} />
      <AppText variant="display" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Takes the place of the buttons that the touch lock disables. */
export function UnlockButton(): ReactElement {
  const styles = useStyles();
  const dispatch = useSessionDispatch();
  const height = useButtonHeight();
  return (
    <HoldButton
      label="Hold to unlock"
      fill="surface"
      progressColor="accent"
      onHold={() => dispatch({ type: 'unlock' })}
      style={[styles.button, { height }]}
    >
      <Icon icon={Lock} color="accentText" size={36} />
      <AppText variant="display">Hold to unlock</AppText>
      <AppText variant="caption" color="textSecondary">
        Taps are ignored while locked
      </AppText>
    </HoldButton>
  );
}

export function AdvanceButtons({ session }: { session: Session }): ReactElement {
  const styles = useStyles();
  const dispatch = useSessionDispatch();
  if (session.isTouchLocked) {
    return <UnlockButton />;
  }
  const isPaused = session.state === 'paused';
  return (
    <View style={styles.row}>
      <LargeButton
        label="Back"
        icon={ChevronLeft}
        isDisabled={isPaused || session.currentIndex === 0}
        onPress={() => dispatch({ type: 'goBack' })}
      />
      {isPaused ? (
        <LargeButton
          label="Resume"
          icon={Play}
          isPrimary
          onPress={() => dispatch({ type: 'resume' })}
        />
      ) : (
        <LargeButton
          label="Next"
          icon={ChevronRight}
          isPrimary
          isDisabled={isCurrentStepBlocked(session)}
          onPress={() => dispatch({ type: 'advance', source: 'tap' })}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth, isHighContrast }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm + 2 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrow: { flex: 2 },
  wide: { flex: 3 },
  primary: {
    borderColor: isHighContrast ? colors.border : colors.accent,
    backgroundColor: colors.accent,
  },
}));
