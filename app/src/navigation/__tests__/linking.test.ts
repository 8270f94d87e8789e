import { changeSettings } from '@/stores/settings';
import { linking } from '../linking';
import { ROUTES } from '../routes';

type State = NonNullable<ReturnType<NonNullable<typeof linking.getStateFromPath>>>;

const stateOf = (path: string) => linking.getStateFromPath?.(path);
const names = (state?: State): string[] =>
  state?.routes.flatMap((route) => [route.name, ...names(route.state as State)]) ?? [];

beforeEach(() => changeSettings({ isOnboarded: true }));

it('opens a shared stop in the Stops tab, with the list to go back to', () => {
  expect(names(stateOf('stop/sofia:1911'))).toEqual(['Tabs', 'StopsTab', 'Stops', 'StopDetail']);
});

it('shows a shared stop to a newcomer at once, and nothing else before the welcome', async () => {
  await changeSettings({ isOnboarded: false });
  expect(names(stateOf('/stop/sofia%3A1911'))).toEqual(['Onboarding', 'StopDetail']);
  expect(stateOf('/settings')).toBeUndefined();
});

it.each(['/nowhere', '/stop/%E0%A4', '/stop/', '/__proto__', '/welcome'])(
  'opens the app as usual for %s',
  (path) => {
    expect(stateOf(path)).toBeUndefined();
  },
);

it('gives every screen an address that leads back to it and is not the backend’s', () => {
  for (const [name, { path }] of Object.entries(ROUTES).filter(([key]) => key !== 'Onboarding')) {
    const address = `/${path.replace(/:\w+/g, 'x')}`;
    const state = stateOf(address);
    expect(names(state).at(-1)).toBe(name);
    expect(linking.getPathFromState?.(state as never)).toBe(address);
    expect(address).not.toMatch(
      /^\/(cities|search|stops|lines|plan|walk|health|docs|diagnostics)\b/,
    );
  }
});
