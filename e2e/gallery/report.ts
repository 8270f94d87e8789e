import type { Check } from './in-page/page.ts';
import { nameOfLook } from './looks.ts';
import { pictureOf, type View } from './walk.ts';

/** Each flaw once, with the first look that shows it and how many more do. */
export function listFlaws(views: View[]): string[] {
  const sightings = views.flatMap(({ scene, look, flaws }) =>
    flaws.map(({ check, detail }) => ({ flaw: `${scene} [${check}] ${detail}`, look })),
  );
  return [...Map.groupBy(sightings, ({ flaw }) => flaw)].map(([flaw, [first, ...more]]) => {
    const others = more.length > 0 ? ` and ${more.length} more` : '';
    return `${flaw} (${nameOfLook(first.look)}${others})`;
  });
}

/** Rounded down, so that a ratio never reads better than it is. */
const lowest = (ratios: number[]) => `${Math.floor(Math.min(21, ...ratios) * 100) / 100}:1`;

export function summarise(views: View[]): Record<string, string | number> {
  const count = (check: Check) =>
    views.flatMap(({ flaws }) => flaws).filter((flaw) => flaw.check === check).length;
  const texts = (isHigh: boolean) =>
    views
      .filter(({ look }) => (look.theme === 'highContrast') === isHigh)
      .map((view) => view.lowestText);
  return {
    Scenes: new Set(views.map(({ scene }) => scene)).size,
    Views: views.length,
    'Lowest text contrast, High Contrast': lowest(texts(true)),
    'Lowest text contrast, Light and Dark': lowest(texts(false)),
    'Lowest contrast of an edge, icon or badge': lowest(views.map((view) => view.lowestShape)),
    'axe violations, WCAG 2.2 AA': count('axe'),
    'Clipped, overlapping or sideways text': count('textFit'),
    'Targets under 44 pt': count('target'),
    'Controls without label, role or hint': count('label'),
    "Numbers touching their badge's edge": count('badge'),
    'Most height taken by pinned bars': `${(100 * Math.max(0, ...views.map((view) => view.pinnedShare))).toFixed(1)}%`,
  };
}

const STYLE = `
  body { font: 16px system-ui; margin: 24px; background: #888 }
  img { height: 360px; margin: 4px }
  body:has(#grey:checked) img { filter: grayscale(1) }
  body:has(#blur:checked) img { filter: grayscale(1) blur(1.5px) }`;

/** A page of all the pictures, which can also show them grey and blurred. */
export function contactSheet(views: View[]): string {
  const scenes = [...Map.groupBy(views, ({ scene }) => scene)].sort(([a], [b]) =>
    a.localeCompare(b),
  );
  const sections = scenes.map(([scene, seen]) => {
    const pictures = seen.map(({ look }) => {
      const [file, name] = [pictureOf(scene, look), nameOfLook(look)];
      return `<a href="${file}"><img src="${file}" alt="${name}" title="${name}" loading="lazy"></a>`;
    });
    return `<details><summary>${scene}</summary>${pictures.join('')}</details>`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Gallery</title><style>${STYLE}</style>
<label><input type="checkbox" id="grey"> Greyscale</label>
<label><input type="checkbox" id="blur"> Blurred</label>
${sections.join('\n')}`;
}
