import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetCloseContext } from './SheetCloseContext';

/** The longest title that fits beside the Escape button on a 360 dp screen. */
const MAX_FULL_SIZE_TITLE_LENGTH = 15;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `none` is for the start screen, which has a larger title instead. */
  backButton?: 'back' | 'close' | 'none';
  /** The back button's accessibility label. */
  backLabel?: string;
  /** Defaults to going back in the navigation stack. An open sheet takes the press instead. */
  onBack?: () => void;
  /** Controls at the top right, such as <EscapeButton>. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backButton = 'back',
  backLabel = 'Go back',
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const hasBackButton = backButton !== 'none';
  const isTitleCompact = Boolean(actions) && title.length > MAX_FULL_SIZE_TITLE_LENGTH;
  const sheetCloseRef = useContext(SheetCloseContext);

  function handleBack(): void {
    const goBack = sheetCloseRef?.current ?? onBack ?? navigation.goBack;
    goBack();
  }

  return (
    <View style={[styles.header, !hasBackButton && styles.withoutBackButton]}>
      {hasBackButton && (
        <IconButton
          icon={backButton === 'close' ? X : ChevronLeft}
          label={backLabel}
          variant="plain"
          size="large"
          onPress={handleBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          variant={hasBackButton ? 'title' : 'display'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={isTitleCompact && styles.compactTitle}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: 68, paddingRight: 12 },
  withoutBackButton: { paddingLeft: 20 },
  titles: { flex: 1 },
  compactTitle: { fontSize: 16 },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginLeft: SPACING.xs },
});
