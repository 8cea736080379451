import type { ReactElement } from 'react';
import { createStyleHook } from '../../hooks/createStyleHook';
import { FLOATING_SHADOW, RADII, TOUCH_TARGET, type ControlSize } from '../../styles/theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `floating` is for controls over the map. */
  variant?: 'outlined' | 'plain' | 'floating';
  size?: ControlSize;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  size = 'regular',
  isSelected = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const enabledColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected || undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: TOUCH_TARGET[size], height: TOUCH_TARGET[size] },
        variant !== 'plain' && styles.outlined,
        variant === 'floating' && styles.floating,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={isDisabled ? 'onDisabled' : enabledColor} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  outlined: { backgroundColor: colors.surface, borderWidth, borderColor: colors.border },
  floating: { boxShadow: FLOATING_SHADOW },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.6 },
}));
