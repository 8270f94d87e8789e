import type { Language } from '@transit/core/model';

const THEMES = ['light', 'dark', 'highContrast'] as const;
const SCALES = [1, 2, 3];
const LANGUAGES: Language[] = ['en', 'bg'];

export const WINDOWS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};

export interface Look {
  language: Language;
  window: keyof typeof WINDOWS;
  textScale: number;
  theme: (typeof THEMES)[number];
}

/** The theme changes fastest, since it is the cheapest to change. */
export const ALL_LOOKS: Look[] = LANGUAGES.flatMap((language) =>
  SCALES.flatMap((textScale) =>
    (Object.keys(WINDOWS) as Look['window'][]).flatMap((window) =>
      THEMES.map((theme) => ({ language, window, textScale, theme })),
    ),
  ),
);

/** The longest words in the narrowest window with the thickest edges, then the lowest window. */
export const HARSHEST_LOOKS: Look[] = [
  { language: 'bg', window: 'small', textScale: 3, theme: 'highContrast' },
  { language: 'bg', window: 'landscape', textScale: 3, theme: 'light' },
];

export const nameOfLook = ({ language, window, textScale, theme }: Look): string =>
  `${language}-${window}-${textScale}x-${theme}`;

export const textRatioOf = ({ theme }: Pick<Look, 'theme'>): number =>
  theme === 'highContrast' ? 7 : 4.5;
