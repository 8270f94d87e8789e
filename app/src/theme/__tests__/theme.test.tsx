import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { changeSettings } from '@/stores/settings';
import { COLORS, ThemeProvider, useSizing, useTheme, type ColorToken, type ThemeName } from '..';
import { followSystemLook } from '../follow-system-look';
import { setWindow } from './window';

function luminance(hex: string): number {
  const linear = (at: number) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

const GROUNDS: ColorToken[] = ['background', 'surface', 'selected', 'pressed'];
const MODES: ColorToken[] = ['bus', 'trolleybus', 'tram', 'metro', 'other'];
type Pairs = [inks: ColorToken[], grounds: ColorToken[]][];

const TEXT: Pairs = [
  [['text', 'muted', 'accent', 'danger'], GROUNDS],
  [['headerText'], ['header', 'buttonFill']],
  [['buttonText'], ['buttonFill', 'buttonPressed']],
  [['warningText'], ['warningSurface']],
  [['alertText'], ['alertSurface']],
  [['successText'], ['successSurface']],
  [['badgeText'], MODES],
];
const SHAPES: Pairs = [
  [['border', 'buttonOutline', 'focus', ...MODES], GROUNDS],
  [['headerFocus'], ['header', 'buttonFill']],
  [['accent', 'text', ...MODES], ['mapLand']],
];

function pairsBelow(least: number, pairs: Pairs, theme: ThemeName): string[] {
  const light = (token: ColorToken) => luminance(COLORS[theme][token]) + 0.05;
  return pairs.flatMap(([inks, grounds]) =>
    inks.flatMap((ink) =>
      grounds
        .filter(
          (ground) => Math.max(light(ink) / light(ground), light(ground) / light(ink)) < least,
        )
        .map((ground) => `${ink} on ${ground}`),
    ),
  );
}

it.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['highContrast', 7],
] as const)('keeps text in %s at %d:1 and shapes at 3:1, pressed states too', (theme, least) => {
  expect([...pairsBelow(least, TEXT, theme), ...pairsBelow(3, SHAPES, theme)]).toEqual([]);
});

it('has one button colour in every theme', () => {
  expect(new Set(Object.values(COLORS).map((colors) => colors.buttonFill)).size).toBe(1);
});

const renderLook = () =>
  renderHook(() => ({ ...useTheme(), ...useSizing() }), { wrapper: ThemeProvider });

it.each([
  [1.5, 1.5, 2.25],
  [3, 3.571, 3],
  [1, 0.8, 1],
])('combines the app’s size %d with the phone’s %d as %d', async (textScale, fontScale, scale) => {
  setWindow({ width: 390, height: 844, fontScale });
  await changeSettings({ textScale });
  expect(renderLook().result.current.scale).toBe(scale);
});

it('follows the phone’s dark mode, contrast, bold text and motion settings as they change', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  const listen = jest.spyOn(AccessibilityInfo, 'addEventListener');
  await changeSettings({ theme: 'system' });
  await followSystemLook();
  const { result } = renderLook();
  expect(result.current).toMatchObject({ name: 'dark', isBoldText: false, reduceMotion: false });

  act(() => listen.mock.calls.forEach(([, turn]) => (turn as (isOn: unknown) => void)(true)));
  expect(result.current).toMatchObject({
    name: 'highContrast',
    isBoldText: true,
    reduceMotion: true,
  });

  await act(() => changeSettings({ theme: 'light' }));
  expect(result.current.name).toBe('light');
});
