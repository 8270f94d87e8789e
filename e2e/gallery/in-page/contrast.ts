import { controls, lineage, nameOf, shown, textNodes, type Flaw } from './page.ts';

type Colour = [red: number, green: number, blue: number, alpha: number];

const WHITE: Colour = [255, 255, 255, 1];
const SHAPE_RATIO = 3;

function parse(css: string): Colour {
  const [red = 0, green = 0, blue = 0, alpha = 1] = (css.match(/[\d.]+/g) ?? []).map(Number);
  return [red, green, blue, alpha];
}

const over = (top: Colour, under: Colour, opacity = 1): Colour => {
  const alpha = top[3] * opacity;
  const mix = (channel: number) => top[channel] * alpha + under[channel] * (1 - alpha);
  return [mix(0), mix(1), mix(2), 1];
};

function luminance(colour: Colour): number {
  const [red, green, blue] = colour.map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const groundOf = (element: Element | null): Colour =>
  [...lineage(element)].reduceRight(
    (under, each) => over(parse(getComputedStyle(each).backgroundColor), under),
    WHITE,
  );

function ratio(ink: string, element: Element, ground = groundOf(element)): number {
  const opacity = [...lineage(element)].reduce(
    (all, each) => all * Number(getComputedStyle(each).opacity),
    1,
  );
  const [a, b] = [luminance(over(parse(ink), ground, opacity)), luminance(ground)];
  return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);
}

interface Reading {
  what: string;
  ratio: number;
}

function textReadings(): Reading[] {
  const inks: [Element, string, string][] = [];
  for (const element of new Set(textNodes().map((node) => node.parentElement as Element))) {
    inks.push([element, `text ${nameOf(element)}`, getComputedStyle(element).color]);
  }
  for (const field of shown<HTMLInputElement>('input, textarea')) {
    inks.push([field, `field ${nameOf(field)}`, getComputedStyle(field).color]);
    if (!field.placeholder) continue;
    inks.push([
      field,
      `placeholder ${nameOf(field)}`,
      getComputedStyle(field, '::placeholder').color,
    ]);
  }
  const numbers = shown<SVGElement>('svg > path + text').map((text) => ({
    what: `badge number ${nameOf(text)}`,
    ratio: ratio(
      getComputedStyle(text).fill,
      text,
      parse(getComputedStyle(text.previousElementSibling as Element).fill),
    ),
  }));
  return [
    ...inks.map(([element, what, ink]) => ({ what, ratio: ratio(ink, element) })),
    ...numbers,
  ];
}

function shapeReadings(): Reading[] {
  // Rows and tabs are known by their words and icons; their dividers are only decoration.
  const edged = controls().filter(
    (control) =>
      control.dataset.ring !== 'inside' && getComputedStyle(control).borderLeftWidth !== '0px',
  );
  return [
    ...[...edged, ...shown('[role=switch] .rounded-full.border-control')].map((control) => ({
      what: `edge of ${nameOf(control)}`,
      // On a bright banner it is the dark fill, not the white outline, that marks a button out.
      ratio: Math.max(
        ...(['borderLeftColor', 'backgroundColor'] as const).map((part) =>
          ratio(getComputedStyle(control)[part], control, groundOf(control.parentElement)),
        ),
      ),
    })),
    ...shown<SVGElement>('svg[stroke]').map((icon) => ({
      what: `icon beside ${nameOf(icon.closest('[aria-label]') ?? icon)}`,
      ratio: ratio(getComputedStyle(icon).stroke, icon),
    })),
    ...shown<SVGElement>('svg > path:has(+ text)').map((shape) => ({
      what: `badge shape ${nameOf(shape.parentElement as Element)}`,
      ratio: ratio(getComputedStyle(shape).fill, shape),
    })),
  ];
}

export function checkContrast(textRatio: number) {
  const [texts, shapes] = [textReadings(), shapeReadings()];
  const below = (readings: Reading[], least: number): Flaw[] =>
    readings
      .filter((reading) => reading.ratio < least)
      .map((reading) => ({
        check: 'contrast',
        detail: `${reading.what} is ${reading.ratio.toFixed(2)}:1`,
      }));
  const lowest = (readings: Reading[]) => Math.min(21, ...readings.map((reading) => reading.ratio));
  return {
    flaws: [...below(texts, textRatio), ...below(shapes, SHAPE_RATIO)],
    lowestText: lowest(texts),
    lowestShape: lowest(shapes),
  };
}
