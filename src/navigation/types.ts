import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  CaveList: undefined;
  ImportSurvey: undefined;
  Calibrate: { caveId: string };
  MapEditor: { caveId: string };
  SuggestPassages: { caveId: string };
  CaveOverview: { caveId: string };
  /** With `routeId`, replans that saved route. */
  PlanRoute: { caveId: string; routeId?: string };
  /** Shows the current session. */
  Navigate: undefined;
  SessionMap: undefined;
  Escape: { caveId: string };
  Compass: undefined;
  Settings: undefined;
  About: undefined;
};

export type RootNavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
