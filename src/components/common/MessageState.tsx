import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface MessageStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  tone?: 'neutral' | 'warning';
  /** Shown instead of `icon`. */
  illustration?: ReactNode;
  /** The actions that lead on from this state. */
  children?: ReactNode;
}

/** An empty, error or permission state that fills the screen's body. */
export function MessageState({
  title,
  message,
  icon,
  tone = 'neutral',
  illustration,
  children,
}: MessageStateProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl * 2 }]}
    >
      {illustration}
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} size={40} color={tone === 'warning' ? 'warningText' : 'accentText'} />
        </View>
      )}
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  badge: {
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { marginTop: SPACING.md, fontSize: 23, lineHeight: 31 },
  actions: { width: '100%', maxWidth: 290, gap: SPACING.sm, marginTop: SPACING.md },
}));
