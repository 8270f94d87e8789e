import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ScreenName, ScreenParams, TabName } from './routes';

export type TabParams = Record<`${TabName}Tab`, NavigatorScreenParams<ScreenParams> | undefined>;
export type AppParams = ScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<AppParams, Name>;

export const navigationRef = createNavigationContainerRef<AppParams>();

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<AppParams>>();

/** Shows a tab's first screen, closing whatever covers the tabs. */
export function openTab(tab: TabName): void {
  if (!navigationRef.isReady()) return;
  const firstScreen = { screen: tab, pop: true };
  navigationRef.navigate('Tabs', { screen: `${tab}Tab`, params: firstScreen }, { pop: true });
}
