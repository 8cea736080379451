import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADII, SPACING, TOUCH_TARGET, type ControlSize } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { icon: Info, fill: 'accentSoft', content: 'text' },
  warning: { icon: TriangleAlert, fill: 'warning', content: 'onWarning' },
  danger: { icon: OctagonAlert, fill: 'danger', content: 'onDanger' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void; size?: ControlSize };
  /** Takes the least height: less padding, and no text scaling. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  message,
  detail,
  action,
  isCompact = false,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { icon, fill, content } = TONES[tone];
  const actionSize = TOUCH_TARGET[action?.size ?? 'regular'];
  const textProps = { color: content, maxFontSizeMultiplier: isCompact ? 1 : MAX_FONT_SCALE };
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon icon={icon} color={content} size={20} />
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.text, isCompact && styles.compactText]}
      >
        <AppText variant="captionBold" {...textProps}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" {...textProps}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, { minWidth: actionSize, minHeight: actionSize }]}
        >
          <AppText variant="captionBold" {...textProps} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  text: { flex: 1, paddingVertical: SPACING.sm + 2 },
  compactText: { paddingVertical: SPACING.xs },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
