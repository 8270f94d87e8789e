import { seededChance } from '@transit/core/chance';
import { flawsIn } from '../server/src/planner/__tests__/support/plan-rules.ts';
import { verdictsInRandomCity } from '../server/src/planner/__tests__/support/random-city.ts';
import {
  plannedCity,
  randomJourneys,
} from '../server/src/planner/__tests__/support/random-journeys.ts';
import {
  differencesAmong,
  optionsOrNone,
  referenceJudge,
  type Verdict,
} from '../server/src/planner/__tests__/support/reference.ts';
import type { Finding } from './finding.ts';

const TOWN_COUNT = 100;
const JOURNEYS_PER_TOWN = 20;
const REFERENCE_JOURNEY_COUNT = 500;
const RULED_PLAN_COUNT = 200;
const WEDNESDAY = '2025-10-01';

function agreement(check: string, verdicts: Verdict[]): Finding {
  const count = (outcome: Verdict['outcome']) =>
    verdicts.filter((each) => each.outcome === outcome).length;
  for (const details of differencesAmong(verdicts)) console.error(details);
  return {
    check: `${check}, half of them arrive-by, against the reference search`,
    target: 'the same best value for each option, unless that route has a loop',
    measured: `${count('same')} the same, ${count('loopCut')} where the reference’s best has a loop, ${count('different')} different`,
    isMet: count('different') === 0,
  };
}

async function inRandomTowns(): Promise<Finding> {
  const verdicts: Verdict[] = [];
  for (let seed = 0; seed < TOWN_COUNT; seed++) {
    verdicts.push(...(await verdictsInRandomCity(seed, JOURNEYS_PER_TOWN)));
  }
  return agreement(`${verdicts.length} journeys in ${TOWN_COUNT} random towns`, verdicts);
}

async function inSofia(): Promise<Finding> {
  const city = await plannedCity('sofia');
  const journeys = randomJourneys(city, seededChance(11), REFERENCE_JOURNEY_COUNT, {
    date: WEDNESDAY,
    hours: [0, 24],
    isVaried: true,
  });
  return agreement(
    `${journeys.length} Sofia journeys at all hours`,
    journeys.map(referenceJudge(city)),
  );
}

async function byRule(): Promise<Finding> {
  const city = await plannedCity('sofia');
  const journeys = randomJourneys(city, seededChance(12), RULED_PLAN_COUNT, {
    date: WEDNESDAY,
    hours: [6, 21],
  });
  const flawed = journeys.filter((journey) => {
    const options = optionsOrNone(city.planner, journey);
    const flaws = options ? flawsIn(options, journey) : ['no route'];
    if (flaws.length) console.error(JSON.stringify(journey), flaws);
    return flaws.length > 0;
  });
  return {
    check: `${journeys.length} daytime Sofia plans that double back, ride pointlessly, have a beaten option, contradict themselves or fail`,
    target: 'none',
    measured: String(flawed.length),
    isMet: flawed.length === 0,
  };
}

export async function measure(): Promise<Finding[]> {
  return [await inRandomTowns(), await inSofia(), await byRule()];
}
