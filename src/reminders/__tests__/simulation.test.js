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
    const failures = [];
    const lives = fc.sample(life, { numRuns, seed: Number(SEED) });
    // One failure does not end a long run, so that all of them are counted.
    for (const [n, one] of lives.entries()) {
      await simulate(one, tally).catch(({ message }) =>
        failures.push(`Run ${n}, ${one.phone}: ${message}`),
      );
    }
    if (RUNS) {
      process.stdout.write(`${JSON.stringify(tally, null, 2)}\n`);
    }

    expect(failures).toEqual([]);
    for (const kind of ['alarm', 'repeat', 'snooze', 'followUp', 'ending']) {
      expect(tally[`rung: ${kind}`]).toBeGreaterThan(0);
    }
  },
  numRuns * 10000,
);
