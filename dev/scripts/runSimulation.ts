/** Usage: runSimulation.ts [--first-seed N] [--seed-count N] */
import { parseArgs } from 'node:util';

import { startTestBackend } from './backend';
import { runScript, startProcess } from './processes';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '8' },
    },
  });
  if (!/^\d+$/.test(values['first-seed']) || !/^[1-9]\d*$/.test(values['seed-count'])) {
    throw new Error('--first-seed takes a whole number, and --seed-count a positive one.');
  }
  const backend = await startTestBackend();
  try {
    // Jest supplies the React Native modules that the features' index files import.
    const jestArguments = [
      'jest',
      '--runInBand',
      '--roots',
      'e2e/simulation',
      '--testMatch',
      '**/*.simulation.ts',
    ];
    const environment = {
      SERVER_URL: backend.serverUrl,
      FIRST_SEED: values['first-seed'],
      SEED_COUNT: values['seed-count'],
    };
    return (await startProcess('npx', jestArguments, environment).exit) ?? 1;
  } finally {
    await backend.stop();
  }
});
