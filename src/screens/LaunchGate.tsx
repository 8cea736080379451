import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { MessageState } from '../components/common/MessageState';
import { useLaunchState } from '../context/DataProvider';
import { useTheme } from '../context/ThemeContext';
import { PALETTES } from '../styles/palettes';

const ERROR_TEXTS = {
  readFailed: {
    title: 'Couldn’t open your caves',
    message: 'The phone’s storage didn’t answer. Nothing has been changed or removed.',
  },
  newerVersion: {
    title: 'Update Karstway',
    message:
      'Your caves were saved by a newer version. They are untouched, and open once you update.',
  },
};

/** Renders `children` once the settings, the cave list and the session are loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement {
  const launchState = useLaunchState();
  const { colors, isDark } = useTheme();

  switch (launchState.status) {
    case 'ready':
      return <>{children}</>;
    case 'loading':
      return <View style={styles.launchBackground} />;
    case 'error':
      return (
        <SafeAreaView
          edges={['top']}
          style={[styles.launchBackground, { backgroundColor: colors.background }]}
        >
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <MessageState icon={DatabaseZap} tone="warning" {...ERROR_TEXTS[launchState.reason]}>
            <Button label="Try again" onPress={launchState.retry} />
          </MessageState>
        </SafeAreaView>
      );
  }
}

const styles = StyleSheet.create({
  // Matches the native launch screen, so that a launch in the dark never flashes white.
  launchBackground: { flex: 1, backgroundColor: PALETTES.dark.normal.background },
});
