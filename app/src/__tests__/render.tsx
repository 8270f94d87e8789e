import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { navigationRef } from '@/navigation';
import { Providers } from '@/Providers';
import { queryClient } from '@/services/backend';
import { storesReady } from '@/stores/hydration';

/** What each control on the native tree lacks of a label, a role and a hint. */
export function unlabelledControls(): string[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ type, props }) => {
      const isField = type === 'TextInput';
      if (!isField && !props.onClick && !props.onPress) return [];
      const label = props.accessibilityLabel ?? props['aria-label'];
      const role = isField || props.role || props.accessibilityRole;
      return Object.entries({ label, role, hint: props.accessibilityHint })
        .filter(([, value]) => !value)
        .map(([part]) => `${label ?? 'A control'} has no ${part}`);
    },
  );
}

// Every state that any test passes through is checked, so no screen needs a test of its own for it.
const lapses = new Set<string>();

beforeAll(() => storesReady);
afterEach(() => {
  queryClient.clear();
  const found = [...lapses];
  lapses.clear();
  expect(found).toEqual([]);
});

export function renderInProviders(element: ReactElement) {
  let isMounted = false;
  const noteLapses = () => {
    if (isMounted && !screen.isDetached)
      for (const lapse of unlabelledControls()) lapses.add(lapse);
  };
  const result = render(
    <Profiler id="labels" onRender={noteLapses}>
      <Providers>{element}</Providers>
    </Profiler>,
  );
  isMounted = true;
  noteLapses();
  return result;
}

const Stack = createNativeStackNavigator();

/** One screen or component, in a navigator of its own. */
export const renderScreen = (element: ReactElement) =>
  renderInProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tested">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
