import type { BadgeShape } from '@transit/core/model';

/** A badge at font size 1: multiply every length by the font size. */
interface BadgeGeometry {
  width: number;
  height: number;
  /** An SVG path. */
  outline: string;
  baseline: number;
}

const BOX_HEIGHT = 1.8;
const HALF_TEXT_HEIGHT = 0.505;
/** Digits and capitals with no tail or accent. Any other label needs more room above and below. */
const EVEN_LETTERS = /^[\d A-PR-ZА-ГЕ-ИК-ХЧШЪ-Я-]*$/;
const TAILS = 0.16;
const TWO_DIGITS = 1.36;
const BASELINE_BELOW_CENTRE = 0.365;
const CORNER = 0.08;
const HEXAGON_POINT = 0.6;

/** Roomier than Inter Bold's own advances, so that kerning and fallback fonts stay inside too. */
function letterWidth(letter: string): number {
  if (/\d/.test(letter)) return 0.68;
  if (/[MМmмщшжюw]/.test(letter)) return 0.94;
  return /[WШЩЖЮФ№]/.test(letter) || letter > '\u052F' ? 1.1 : 0.8;
}

const round = (length: number) => Number(length.toFixed(3));
const polygon = (...corners: [number, number][]) =>
  `M${corners.map((corner) => corner.map(round).join(' ')).join('L')}Z`;

function roundedBox(width: number, height: number, radius: number): string {
  const [r, across, down] = [radius, width - 2 * radius, height - 2 * radius].map(round) as [
    number,
    number,
    number,
  ];
  const arc = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x} ${y}`;
  return `M${r} 0h${across}${arc(r, r)}v${down}${arc(-r, r)}h${-across}${arc(-r, -r)}v${-down}${arc(r, -r)}Z`;
}

const centred = (width: number, height: number, outline: string): BadgeGeometry => ({
  width,
  height,
  outline,
  baseline: height / 2 + BASELINE_BELOW_CENTRE,
});

/** The shape grown around its label. One and two digits get the same size, so lists line up. */
export function badgeGeometry(shape: BadgeShape, label: string): BadgeGeometry {
  const textWidth = [...label].reduce((sum, letter) => sum + letterWidth(letter), 0);
  const a = Math.max(textWidth, TWO_DIGITS) / 2 + 0.14;
  const b = EVEN_LETTERS.test(label) ? HALF_TEXT_HEIGHT : HALF_TEXT_HEIGHT + TAILS;

  switch (shape) {
    case 'square': {
      const width = Math.max(BOX_HEIGHT, textWidth + 0.6);
      return centred(width, BOX_HEIGHT, roundedBox(width, BOX_HEIGHT, CORNER));
    }
    case 'circle': {
      const diameter = 2 * Math.hypot(a, b);
      return centred(diameter, diameter, roundedBox(diameter, diameter, diameter / 2));
    }
    case 'diamond': {
      const half = a + b;
      const side = 2 * half;
      return centred(side, side, polygon([half, 0], [side, half], [half, side], [0, half]));
    }
    case 'triangle': {
      const width = 2 * a + 2.31 * b + 0.1;
      const height = 0.866 * width;
      const outline = polygon([width / 2, 0], [width, height], [0, height]);
      return { width, height, outline, baseline: height - b - 0.08 + BASELINE_BELOW_CENTRE };
    }
    case 'hexagon': {
      // Long, with sharp ends: a regular one blurs into the metro's circle.
      const [left, right, middle] = [HEXAGON_POINT, HEXAGON_POINT + 2 * a, BOX_HEIGHT / 2];
      const width = right + HEXAGON_POINT;
      const outline = polygon(
        [0, middle],
        [left, 0],
        [right, 0],
        [width, middle],
        [right, BOX_HEIGHT],
        [left, BOX_HEIGHT],
      );
      return centred(width, BOX_HEIGHT, outline);
    }
  }
}
