import { describe, expect, it } from 'vitest';
import { gazetteerOf, hasTestData, realCity } from '../../server/src/__tests__/support/index.ts';
import { scoreCapitals } from '../names/score-capitals.ts';
import { hasRowsAlike, runTrials } from '../search/trials.ts';

describe.skipIf(!hasTestData)('in Sofia', () => {
  it('97% of seeded queries have the place meant among three distinct rows', async () => {
    const [city, gazetteer] = [await realCity('sofia'), await gazetteerOf('sofia')];
    const trials = runTrials(city, gazetteer, { seed: 7, count: 300 });
    const missed = trials.filter((trial) => !trial.isFound).map((trial) => trial.query);
    expect(missed.length, missed.join('\n')).toBeLessThanOrEqual(9);
    expect(trials.filter(hasRowsAlike).map((trial) => trial.query)).toEqual([]);
  });

  it.each([
    ['орлов мост', /Орлов мост$/],
    ['lyulin 8', /^ж\.к\. Люлин 8$/],
    ['ндк', /^НДК$/],
    ['letishte', /^Летище София/],
    ['витоша 15', /^бул\. Витоша 15$/],
    ['люлин бл 330', /^бл\. 330$/],
    ['пирогов', /Пирогов/],
  ])('the first row for "%s" is the one that a rider expects', async (query, name) => {
    const { search } = await realCity('sofia');
    expect(search.find(query, { lang: 'bg' })[0].name).toMatch(name);
  });

  it('92% of stop names are capitalised as on the map', async () => {
    const { all } = await scoreCapitals();
    expect(all.exact / all.total).toBeGreaterThanOrEqual(0.92);
  });
});
