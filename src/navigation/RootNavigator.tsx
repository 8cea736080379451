import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { isSessionOpen } from '../lib/session';
import type { Session } from '../lib/session/types';
import { AboutScreen } from '../screens/AboutScreen';
import { CalibrateScreen } from '../screens/CalibrateScreen';
import { CaveListScreen } from '../screens/CaveListScreen';
import { CaveOverviewScreen } from '../screens/CaveOverviewScreen';
import { CompassScreen } from '../screens/CompassScreen';
import { EscapeScreen } from '../screens/EscapeScreen';
import { ImportSurveyScreen } from '../screens/ImportSurveyScreen';
import { MapEditorScreen } from '../screens/MapEditorScreen';
import { NavigateScreen } from '../screens/NavigateScreen';
import { PlanRouteScreen } from '../screens/PlanRouteScreen';
import { SessionMapScreen } from '../screens/SessionMapScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SuggestPassagesScreen } from '../screens/SuggestPassagesScreen';
import type { RootNavigationRef, RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** iOS's back swipe would compete with panning a map, and would discard an open sheet's text. */
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false };

/** For screens with neither a map nor a text field. */
const SWIPE_BACK_OPTIONS = { gestureEnabled: true, fullScreenGestureEnabled: false };

/** Restores an interrupted session; otherwise the stack starts at its first screen. */
function getInitialState(session: Session | null): InitialState | undefined {
  if (session === null || !isSessionOpen(session)) {
    return undefined;
  }
  return {
    routes: [
      { name: 'CaveList' },
      { name: 'CaveOverview', params: { caveId: session.caveId } },
      { name: 'Navigate' },
    ],
  };
}

function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
}

interface RootNavigatorProps {
  navigationRef?: RootNavigationRef;
}

export function RootNavigator({ navigationRef }: RootNavigatorProps): ReactElement {
  const { session } = useSession();
  const [initialState] = useState(() => getInitialState(session));
  const navigationTheme = useNavigationTheme();

  return (
    <NavigationContainer ref={navigationRef} initialState={initialState} theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="CaveList" component={CaveListScreen} />
        <Stack.Screen name="ImportSurvey" component={ImportSurveyScreen} />
        <Stack.Screen name="Calibrate" component={CalibrateScreen} />
        <Stack.Screen name="MapEditor" component={MapEditorScreen} />
        <Stack.Screen name="SuggestPassages" component={SuggestPassagesScreen} />
        <Stack.Screen name="CaveOverview" component={CaveOverviewScreen} />
        <Stack.Screen name="PlanRoute" component={PlanRouteScreen} />
        <Stack.Screen name="Navigate" component={NavigateScreen} />
        <Stack.Screen name="SessionMap" component={SessionMapScreen} />
        <Stack.Screen name="Escape" component={EscapeScreen} options={{ animation: 'none' }} />
        <Stack.Screen name="Compass" component={CompassScreen} options={SWIPE_BACK_OPTIONS} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={SWIPE_BACK_OPTIONS} />
        <Stack.Screen name="About" component={AboutScreen} options={SWIPE_BACK_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
