import { describe, expect, it } from 'vitest';
import { ROUTES } from '../bundles.ts';
import { ALL_LOOKS, HARSHEST_LOOKS } from '../looks.ts';
import { listFlaws } from '../report.ts';
import { namesOf } from '../scene.ts';
import { SCENES } from '../scenes/index.ts';
import { screensWithNoScene, walkGallery } from '../walk.ts';

const NAMES = SCENES.flatMap(namesOf);

describe('the gallery', () => {
  it('has a scene for every registered screen', () => {
    expect(screensWithNoScene(SCENES)).toEqual([]);
  });

  it('notices a registered screen that has no scene', () => {
    expect(screensWithNoScene(SCENES, [...Object.keys(ROUTES), 'Tickets'])).toEqual(['Tickets']);
  });

  it('has 54 looks, and no two scenes of one name', () => {
    expect(ALL_LOOKS).toHaveLength(54);
    expect(new Set(NAMES).size).toBe(NAMES.length);
  });

  it('finds no flaw in any scene in the harshest looks', { timeout: 600_000 }, async () => {
    const { views, unreached } = await walkGallery(SCENES, HARSHEST_LOOKS);
    expect([...unreached, ...listFlaws(views)]).toEqual([]);
    const wanted = NAMES.flatMap((name) => HARSHEST_LOOKS.map(() => name));
    expect(views.map(({ scene }) => scene).sort()).toEqual(wanted.sort());
  });
});
