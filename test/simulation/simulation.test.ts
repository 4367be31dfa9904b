import { afterAll, beforeAll, it } from 'vitest';

import { startTestServer } from '../support/testServer';
import { runSimulation } from './runSimulation';

const DEFAULT_SEED_RANGE = '1-4';

/** Reads one seed ("417") or an inclusive range ("1-1000"). */
function parseSeeds(range: string): number[] {
  const [, first, last = first] = range.match(/^(\d+)(?:-(\d+))?$/) ?? [];
  if (!first) throw new Error(`SIMULATION_SEEDS must be like "417" or "1-1000", not "${range}"`);
  const seedCount = Number(last) - Number(first) + 1;
  return Array.from({ length: seedCount }, (_, index) => Number(first) + index);
}

const eventCounts = new Map<string, number>();
let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(async () => {
  await server.stop();
  if (process.env.SIMULATION_SEEDS) console.table(Object.fromEntries([...eventCounts].sort()));
});

it.for(parseSeeds(process.env.SIMULATION_SEEDS ?? DEFAULT_SEED_RANGE))(
  'seed %i: every device ends equal to the model, with no save lost or doubled',
  async (seed, { onTestFailed }) => {
    const events = [];
    onTestFailed(() => console.error(`Events of seed ${seed}: ${events.join('; ')}`));

    await runSimulation(server, seed, events);

    for (const event of events) eventCounts.set(event, (eventCounts.get(event) ?? 0) + 1);
  },
);
