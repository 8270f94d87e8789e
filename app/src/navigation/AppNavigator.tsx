import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useOpenTrip } from '@/components/trip';
import { useHasPainted } from '@/components/ui';
import { useSettings } from '@/stores/settings';
import { useSystemLook } from '@/theme/system-look';
import { linking } from './linking';
import { navigationRef, type AppParams, type TabParams } from './navigate';
import { INNER_SCREENS, TABS, type ScreenName, type TabName } from './routes';
import { Scene } from './Scene';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<AppParams>();
const Tab = createBottomTabNavigator<TabParams>();

const stackScreen = (name: ScreenName) => (
  <Stack.Screen
    key={name}
    name={name}
    component={SCREENS[name] as ComponentType}
    // A stray swipe must not take a rider out of a trip.
    options={{ gestureEnabled: name !== 'Trip' }}
  />
);

const drawScene = ({ children }: { children: ReactElement }) => <Scene>{children}</Scene>;

function useStackProps() {
  const reduceMotion = useSystemLook((system) => system.reduceMotion);
  const screenOptions = {
    headerShown: false,
    animation: reduceMotion ? 'none' : 'default',
  } as const;
  return { screenOptions, screenLayout: drawScene };
}

function TabStack({ tab }: { tab: TabName }) {
  return (
    <Stack.Navigator {...useStackProps()}>
      {[tab, ...INNER_SCREENS].map(stackScreen)}
    </Stack.Navigator>
  );
}

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function Tabs() {
  // The other tabs are drawn unseen once the first one shows, so a first visit is as quick as any.
  const lazy = !useHasPainted();
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false, lazy }}>
      {TABS.map((tab) => (
        <Tab.Screen key={tab} name={`${tab}Tab`}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function RootStack() {
  const isOnboarded = useSettings((settings) => settings.isOnboarded);
  return (
    <Stack.Navigator {...useStackProps()}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {stackScreen('Trip')}
        </>
      ) : (
        stackScreen('Onboarding')
      )}
      {INNER_SCREENS.map(stackScreen)}
    </Stack.Navigator>
  );
}

// Screens paint their own ground, so a change of theme need not redraw the navigators.
const CLEAR = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };
const FRAMES_SET_TITLES = { enabled: false };

export function AppNavigator() {
  useOpenTrip();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={CLEAR}
      linking={linking}
      documentTitle={FRAMES_SET_TITLES}
    >
      <RootStack />
    </NavigationContainer>
  );
}
