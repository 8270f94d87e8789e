export type ThemeName = 'light' | 'dark' | 'highContrast';

/** The one button colour. No colour also stands out from every ground, so buttons have an outline. */
const BUTTON_BLUE = '#0052A3';

/** Each token's value in Light, Dark and High Contrast. */
const TOKENS = {
  background: ['#F5F5F5', '#121212', '#000000'],
  surface: ['#FFFFFF', '#1E1E1E', '#000000'],
  selected: ['#E6F2FF', '#16304D', '#000000'],
  pressed: ['#D6E8FC', '#1B3859', '#002B57'],
  text: ['#121212', '#FAFAFA', '#FFFFFF'],
  muted: ['#525252', '#BDBDBD', '#FFFFFF'],
  accent: ['#0052A3', '#93C5FD', '#7FE3FF'],
  border: ['#737373', '#8F8F8F', '#FFFFFF'],
  divider: ['#D4D4D4', '#3D3D3D', '#FFFFFF'],
  focus: ['#121212', '#FFD700', '#FFFF00'],
  scrim: ['#00000080', '#000000B3', '#000000D9'],

  header: ['#003366', '#0F2740', '#000000'],
  headerEdge: ['#003366', '#0F2740', '#FFFFFF'],
  headerText: ['#FFFFFF', '#FFFFFF', '#FFFFFF'],
  headerFocus: ['#FFD700', '#FFD700', '#FFFF00'],

  buttonFill: [BUTTON_BLUE, BUTTON_BLUE, BUTTON_BLUE],
  buttonPressed: ['#002B57', '#002B57', '#002B57'],
  buttonText: ['#FFFFFF', '#FFFFFF', '#FFFFFF'],
  buttonOutline: [BUTTON_BLUE, '#93C5FD', '#FFFFFF'],
  danger: ['#9B1021', '#FFB4B4', '#FFB4B4'],

  warningText: ['#6B3A00', '#FCD34D', '#000000'],
  warningSurface: ['#FEF3C7', '#3A2A00', '#FFE600'],
  alertText: ['#9B1021', '#FFB4B4', '#000000'],
  alertSurface: ['#FDE8EA', '#3D1A1A', '#FFB4B4'],
  successText: ['#0A5C32', '#86E5AE', '#000000'],
  successSurface: ['#DFF5E7', '#0F3320', '#8CFFB8'],

  bus: ['#B3121F', '#FF9494', '#FFB4B4'],
  trolleybus: ['#00668C', '#6FD0F5', '#7FE3FF'],
  tram: ['#9C5700', '#FFB84D', '#FFD060'],
  metro: ['#00693C', '#6FDC9C', '#8CFFB8'],
  other: ['#121212', '#FAFAFA', '#FFFFFF'],
  badgeText: ['#FFFFFF', '#000000', '#000000'],

  mapLand: ['#EDF0F2', '#171A1D', '#000000'],
  mapRoad: ['#B9C1C9', '#49515A', '#8F8F8F'],
  mapPath: ['#D0D6DC', '#333940', '#6B6B6B'],
} as const;

export type ColorToken = keyof typeof TOKENS;
export type Colors = Record<ColorToken, string>;

const column = (index: 0 | 1 | 2) =>
  Object.fromEntries(Object.entries(TOKENS).map(([token, row]) => [token, row[index]])) as Colors;

export const COLORS: Record<ThemeName, Colors> = {
  light: column(0),
  dark: column(1),
  highContrast: column(2),
};

/** Points: `control` bounds what can be pressed or typed in, `card` is for cards and dividers. */
export const STROKES: Record<ThemeName, { control: number; card: number; icon: number }> = {
  light: { control: 2, card: 1, icon: 2 },
  dark: { control: 2, card: 1, icon: 2 },
  highContrast: { control: 3, card: 2, icon: 2.5 },
};
