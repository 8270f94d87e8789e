import type { Config } from 'tailwindcss';
import { COLORS } from './src/theme/tokens';

/** Each of these sets variables on every element, which a browser has to work out even if unused. */
const UNUSED_EFFECTS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

// Values are CSS variables that ThemeScope sets, so a class means the same in every theme and size.
export default {
  darkMode: 'class',
  content: ['./src/**/*.{ts,tsx}', '!./src/**/__tests__/**'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types are not a module
  presets: [require('nativewind/preset')],
  corePlugins: Object.fromEntries(UNUSED_EFFECTS.map((plugin) => [plugin, false])),
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(COLORS.light).map((token) => [token, `var(--${token})`])),
    },
    extend: {
      spacing: { gutter: 'var(--gutter)', card: 'var(--padding)' },
      borderWidth: { control: 'var(--controlEdge)', card: 'var(--cardEdge)' },
    },
  },
} satisfies Config;
