export const FONTS = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' } as const;

const BASE_SIZES = { tab: 14, body: 16, title: 20, fact: 24, instruction: 44 } as const;
export type TextSize = keyof typeof BASE_SIZES;

const MAX_SCALE = 3;

/** Every size gains the same points, so body text triples while headings still fit a line. */
export const fontSizeAt = (size: TextSize, scale: number): number =>
  Math.round(BASE_SIZES[size] + BASE_SIZES.body * (scale - 1));

export const lineHeightOf = (fontSize: number): number =>
  Math.round(fontSize * (fontSize < 24 ? 1.36 : 1.24));

export interface Sizing {
  /** The app's setting times the system's, from 1 to 3. */
  scale: number;
  /** Whether what sits side by side at the usual size should now go one under another. */
  isStacked: boolean;
  /** So few letters fit a line that nothing may stand beside the words. */
  isCramped: boolean;
  /** A phone on its side. */
  isShort: boolean;
  gutter: number;
  padding: number;
  iconSize: number;
  width: number;
  height: number;
  /** The most that content spreads in a wide window, so that lines stay short enough to follow. */
  columnWidth: number;
  isBoldText: boolean;
  reduceMotion: boolean;
}

interface SizingInputs extends Pick<Sizing, 'width' | 'height' | 'isBoldText' | 'reduceMotion'> {
  textScale: number;
  fontScale: number;
}

export function sizingFor({ textScale, fontScale, ...given }: SizingInputs): Sizing {
  const scale = Math.min(MAX_SCALE, Math.max(1, textScale * fontScale));
  return {
    ...given,
    scale,
    isStacked: scale >= 1.5,
    isCramped: given.width / scale < 180,
    isShort: given.height < 480,
    columnWidth: Math.min(given.width, 640 * scale),
    gutter: scale >= 2 ? 8 : 16,
    padding: scale >= 2 ? 12 : 16,
    iconSize: Math.round(24 + 10 * (scale - 1)),
  };
}
