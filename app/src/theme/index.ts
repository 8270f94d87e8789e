export { useSizing, useTheme } from './contexts';
export { FONTS, fontSizeAt, lineHeightOf, type TextSize } from './sizing';
export { textWidth } from './text-width';
export { ThemeProvider } from './ThemeProvider';
export { ThemeScope } from './ThemeScope';
export { COLORS, STROKES, type Colors, type ColorToken, type ThemeName } from './tokens';
