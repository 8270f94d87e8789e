import fs from 'node:fs';
import path from 'node:path';
import { Argument, program } from 'commander';
import { hasTestData } from '../server/src/__tests__/support/index.ts';
import { printFindings, type Finding } from './finding.ts';

const TOPICS = fs
  .globSync('*.ts', { cwd: import.meta.dirname, exclude: ['main.ts', 'finding.ts', '*.test.ts'] })
  .map((file) => path.basename(file, '.ts'));

program
  .name('npm run evidence --')
  .description('Measures the product against its targets, on the real data in TEST_DATA_DIR.')
  .addArgument(new Argument('[topics...]', 'what to measure (default: all)').choices(TOPICS))
  .parse();

if (!hasTestData) program.error('error: TEST_DATA_DIR does not hold the real data');
for (const topic of program.args.length > 0 ? program.args : TOPICS) {
  console.log(`\n## ${topic}\n`);
  const { measure }: { measure(): Promise<Finding[]> } = await import(`./${topic}.ts`);
  printFindings(await measure());
}
