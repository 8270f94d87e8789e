import path from 'node:path';
import { SAMPLE_SPOTS } from '../../../server/src/sample/index.ts';
import type { Scene, Stage } from '../scene.ts';
import { reminderPath } from './stops.ts';

const BACKUP_FILE = path.join(
  import.meta.dirname,
  '../../../app/src/stores/__tests__/format-1/backup.json',
);

const newcomer: Scene['rider'] = { settings: { isOnboarded: false } };
const regular: Scene['rider'] = {
  places: [
    { kind: 'home', label: 'Дом', ...SAMPLE_SPOTS.nearUniversity },
    { kind: 'custom', label: 'Странноприемницата', ...SAMPLE_SPOTS.nearMill },
  ],
  savedItems: [
    { type: 'stop', refId: 'sample:0', label: 'Старата гара', headingLabel: 'към Центъра' },
    {
      type: 'line',
      refId: 'sample:0',
      label: 'Автобус 805',
      line: { id: 'sample:0', shortName: '805', mode: 'bus' },
    },
  ],
};

async function pickFile({ page, press }: Stage, file: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('backup.pick')]);
  await chooser.setFiles(file);
}

const settingsScene = (screen: string, key: string): Scene => ({
  screen,
  state: 'open',
  path: `/settings/${screen.toLowerCase()}`,
  reach: ({ see }) => see(key),
});

export const RIDER_SCENES: Scene[] = [
  {
    screen: 'Onboarding',
    state: 'welcome',
    rider: newcomer,
    reach: ({ see }) => see('settings.sampleCity'),
  },
  {
    screen: 'Onboarding',
    state: 'permission',
    rider: newcomer,
    async reach({ press, see }) {
      await press('onboarding.next');
      await see('look.theme');
      await press('onboarding.next');
      await see('onboarding.skip');
    },
  },
  { screen: 'Saved', state: 'empty', path: '/saved', reach: ({ see }) => see('saved.emptyTitle') },
  {
    screen: 'Saved',
    state: 'filled',
    path: reminderPath,
    rider: regular,
    async reach({ page, context, t, press, see }) {
      await context.grantPermissions(['notifications']);
      await page.getByRole('switch').last().click();
      await page.getByRole('switch', { checked: true }).waitFor();
      await page.goto(page.url().replace('/remind/', '/stop/'));
      await see('stop.more');
      await press('common.save');
      await page.getByRole('tab', { name: t('tabs.Saved') }).click();
      await see('reminders.list');
    },
  },
  {
    screen: 'SavedEdit',
    state: 'error',
    path: '/saved',
    rider: { places: regular.places?.slice(0, 1) },
    async reach({ press, control, t, see }) {
      await press('saved.editNamed', { name: 'Дом' });
      await control(t('saved.name')).fill('');
      await press('saved.rename');
      await see('saved.nameError', { max: 200 });
    },
  },
  {
    screen: 'Settings',
    state: 'warning',
    path: '/settings',
    async reach({ page, see }) {
      await page.evaluate(() => localStorage.setItem('transit.saved', 'damaged'));
      await page.reload();
      await see('saved.unreadableTitle');
    },
  },
  settingsScene('Look', 'look.theme'),
  settingsScene('Region', 'settings.sampleCity'),
  settingsScene('Legend', 'look.legend'),
  settingsScene('Voice', 'voice.standard'),
  settingsScene('Privacy', 'privacy.map.title'),
  {
    ...settingsScene('Credits', ''),
    reach: ({ page }) => page.getByRole('heading', { level: 2 }).first().waitFor(),
  },
  {
    screen: 'Backup',
    state: 'error',
    path: '/settings/backup',
    async reach(stage) {
      await pickFile(stage, import.meta.filename);
      await stage.see('backup.unchanged');
    },
  },
  {
    screen: 'Backup',
    state: 'question',
    path: '/settings/backup',
    async reach(stage) {
      await pickFile(stage, BACKUP_FILE);
      await stage.see('backup.question');
    },
  },
];
