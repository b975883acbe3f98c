import fc from 'fast-check';
import { life } from './support/lives';
import { simulate } from './support/simulate';

// A longer run: RUNS=10000 npx jest reminders/__tests__/simulation
const { RUNS, SEED = 1 } = process.env;
const numRuns = Number(RUNS ?? 10);

test(
  'over 60 random days no alarm is missed, doubled or for the wrong day, and none ends silently',
  async () => {
    const tally = {};
    await fc.assert(
      fc.asyncProperty(life, one => simulate(one, tally)),
      { numRuns, seed: Number(SEED), endOnFailure: true },
    );

    for (const kind of ['alarm', 'repeat', 'snooze', 'followUp', 'ending']) {
      expect(tally[`rung: ${kind}`]).toBeGreaterThan(0);
    }
    if (RUNS) {
      process.stdout.write(`${JSON.stringify(tally, null, 2)}\n`);
    }
  },
  numRuns * 10000,
);
