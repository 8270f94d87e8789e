import { SAMPLE_SPOTS } from '../../../server/src/sample/index.ts';
import type { Scene, Stage } from '../scene.ts';

const LONG_STATION = 'Интер Експо';
const INN = 'Странноприемницата';
const PARIS = { lat: 48.857, lon: 2.352 };

const rider: Scene['rider'] = {
  places: [
    { kind: 'home', label: 'Home', ...SAMPLE_SPOTS.nearUniversity },
    { kind: 'custom', label: INN, ...SAMPLE_SPOTS.nearMill },
  ],
};

const type = ({ control, t }: Stage, text: string) => control(t('search.field')).fill(text);
const firstResult = ({ page }: Stage) =>
  page.locator('[role=main] [role=button][data-ring=inside]:visible').first();

async function chooseDestination(stage: Stage, text: string): Promise<void> {
  await stage.control(`${stage.t('plan.to')},`).click();
  await type(stage, text);
  await stage.page.waitForResponse(/\/search\?/);
  await stage.page.getByText(stage.t('search.searching')).waitFor({ state: 'hidden' });
  await firstResult(stage).click();
}

async function searchFor(stage: Stage, destination: string): Promise<void> {
  await chooseDestination(stage, destination);
  await stage.press('plan.search');
}

/** From Plan to the three options, for a trip from where the rider is. */
export async function reachOptions(stage: Stage, destination = INN): Promise<void> {
  await searchFor(stage, destination);
  await stage.see('options.start');
}

export async function reachDetails(stage: Stage, destination = INN): Promise<void> {
  await reachOptions(stage, destination);
  await stage.press('options.details');
  await stage.see('details.practise');
}

export const PLAN_SCENES: Scene[] = [
  { screen: 'Plan', state: 'empty', reach: ({ see }) => see('plan.example') },
  {
    screen: 'Plan',
    state: 'filled',
    rider,
    accuracy: 3000,
    async reach(stage) {
      await chooseDestination(stage, LONG_STATION);
      await stage.press('plan.times.arriveBy');
      await stage.see('plan.imprecise');
    },
  },
  {
    screen: 'Plan',
    state: 'denied',
    position: null,
    reach: ({ see }) => see('plan.denied'),
  },
  {
    screen: 'Plan',
    state: 'outside',
    position: PARIS,
    reach: ({ see }) => see('plan.outsideBody'),
  },
  {
    screen: 'Search',
    state: 'saved',
    path: '/find/from',
    rider,
    reach: ({ see }) => see('search.saved'),
  },
  {
    screen: 'Search',
    state: 'results',
    path: '/find/to',
    async reach(stage) {
      await type(stage, 'метростанция');
      await firstResult(stage).waitFor();
    },
  },
  {
    screen: 'Search',
    state: 'nothing',
    path: '/find/home',
    async reach(stage) {
      await type(stage, 'xylophone zebra');
      await stage.see('search.nothingBody');
    },
  },
  {
    screen: 'Options',
    state: 'loading',
    async reach(stage) {
      await stage.stall('/plan');
      await searchFor(stage, LONG_STATION);
      await stage.see('options.planning');
    },
  },
  {
    screen: 'Options',
    state: 'offline',
    async reach(stage) {
      await stage.fail('/plan');
      await searchFor(stage, INN);
      await stage.see('common.retry');
    },
  },
  {
    screen: 'Options',
    state: 'empty',
    path: '/options',
    reach: ({ see }) => see('options.nothing'),
  },
  { screen: 'Options', state: 'cards', reach: (stage) => reachOptions(stage) },
  {
    screen: 'Details',
    state: 'timeline',
    async reach(stage) {
      await reachDetails(stage);
      await stage.press('details.showSteps');
      await stage.press('details.showStops');
    },
  },
];
