import { parseArgs } from 'node:util';
import { runProgram } from '@wimpel/server/process/runProgram';
import { StartupError } from '@wimpel/server/process/StartupError';
import { runSimulation } from './runSimulation';

runProgram(async () => {
  const { values } = parseArgs({
    options: { seeds: { type: 'string', default: '20' }, 'first-seed': { type: 'string', default: '1' } },
  });
  const [seedCount, firstSeed] = [Number(values.seeds), Number(values['first-seed'])];
  if (!Number.isInteger(seedCount) || seedCount < 1 || !Number.isInteger(firstSeed)) {
    throw new StartupError('Usage: npm run simulate -- --seeds N [--first-seed S]');
  }

  const startMs = performance.now();
  await runSimulation({
    firstSeed,
    seedCount,
    onSeedPassed: (seed, { survivingOperations }) =>
      console.log(`seed ${seed} passed with ${survivingOperations.length} operations`),
  });
  console.log(`${seedCount} seeds passed in ${Math.round((performance.now() - startMs) / 1000)} s`);
});
