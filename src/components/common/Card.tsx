import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface CardProps {
  title?: string;
  icon?: IconComponent;
  /** Set when the card lies on a panel or a sheet, whose colour is already `surface`. */
  isOnSurface?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, icon, isOnSurface, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isOnSurface && styles.onSurface, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          {icon && <Icon icon={icon} color="accentText" size={20} />}
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  card: {
    gap: SPACING.md - 4,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.background },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));
