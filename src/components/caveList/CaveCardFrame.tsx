import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface CaveCardFrameProps {
  title: string;
  thumbnail: ReactNode;
  onPress: () => void;
  onOpenMenu: () => void;
  /** The lines below the title. */
  children: ReactNode;
}

export function CaveCardFrame({
  title,
  thumbnail,
  onPress,
  onOpenMenu,
  children,
}: CaveCardFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable aria-label={title} onPress={onPress} onLongPress={onOpenMenu} style={styles.main}>
        <View style={styles.thumbnail}>{thumbnail}</View>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {children}
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${title}`}
        variant="plain"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  thumbnail: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.disabled,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: SPACING.xs / 2 },
}));
