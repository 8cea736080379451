import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { Palette } from '../../styles/palettes';
import { SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  titleColor?: keyof Palette;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  'aria-label': accessibilityLabel = title,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={subtitle}
      style={styles.row}
      {...touchableProps}
    >
      {leading}
      <View style={styles.text}>
        <AppText color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET.large,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
