import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { SaveFailureBanner } from '../cave/SaveFailureBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SheetCloseContext } from './SheetCloseContext';

interface ScreenProps extends ScreenHeaderProps {
  /** Off only where the banner would displace directions. */
  hasSaveFailureBanner?: boolean;
  /** The body. It extends under the home indicator; <Panel> and <ScreenFooter> clear it. */
  children: ReactNode;
}

export function Screen({
  hasSaveFailureBanner = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const sheetCloseRef = useRef<() => void>(null);
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <SheetCloseContext value={sheetCloseRef}>
        <View style={{ paddingTop: insets.top }}>
          <ScreenHeader {...headerProps} />
          {hasSaveFailureBanner && <SaveFailureBanner />}
        </View>
        <View style={styles.body}>{children}</View>
      </SheetCloseContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, overflow: 'hidden' },
}));
