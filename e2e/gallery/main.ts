import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ALL_LOOKS, HARSHEST_LOOKS, nameOfLook } from './looks.ts';
import { contactSheet, listFlaws, summarise } from './report.ts';
import { namesOf } from './scene.ts';
import { SCENES } from './scenes/index.ts';
import { screensWithNoScene, walkGallery } from './walk.ts';

const USAGE =
  'Usage: npm run gallery -- --out DIR [--only SCENE_PATTERN] [--looks harshest|LOOK_PATTERN] [--tall]';

function readArguments() {
  const text = { type: 'string' } as const;
  try {
    const { values } = parseArgs({
      options: { out: text, only: text, looks: text, tall: { type: 'boolean' } },
    });
    const [scenePattern, lookPattern] = [
      new RegExp(values.only ?? ''),
      new RegExp(values.looks ?? ''),
    ];
    const scenes = SCENES.filter((scene) => namesOf(scene).some((name) => scenePattern.test(name)));
    const looks =
      values.looks === 'harshest'
        ? HARSHEST_LOOKS
        : ALL_LOOKS.filter((look) => lookPattern.test(nameOfLook(look)));
    if (!values.out) throw new Error('--out is missing.');
    if (scenes.length * looks.length === 0) throw new Error('No scene or no look matches.');
    return { out: values.out, tall: values.tall, scenes, looks };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

const { out, tall, scenes, looks } = readArguments();
fs.mkdirSync(out, { recursive: true });
const { views, unreached } = await walkGallery(scenes, looks, {
  out,
  tall,
  onProgress: console.error,
});
fs.writeFileSync(path.join(out, 'index.html'), contactSheet(views));

const uncovered = scenes.length === SCENES.length ? screensWithNoScene(SCENES) : [];
const problems = [
  ...listFlaws(views),
  ...unreached,
  ...uncovered.map((screen) => `${screen} has no scene`),
];
for (const problem of problems) console.log(problem);
for (const [figure, value] of Object.entries(summarise(views))) console.log(`${figure}: ${value}`);
console.log(`Pictures: ${path.join(out, 'index.html')}`);
process.exitCode = problems.length > 0 ? 1 : 0;
