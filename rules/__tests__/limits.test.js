import { execFileSync } from 'node:child_process';

test.each([
  ['running medicines', 'Up to 50 medicines'],
  ['times a day', 'up to 8 reminder times'],
  ['name', 'The limit is 200.'],
  ['free text', 'The limit is 2,000.'],
  ['condition note', 'The limit is 1,000.'],
  ['statement parts', 'up to 16 codes'],
  ['statement size', 'up to 64 KB'],
  ['backup size', 'at most 50 MB'],
])(
  'far past the limit on %s, a 32 MB heap is enough to name it',
  (limit, words) => {
    const refusal = execFileSync(process.execPath, [
      '--max-old-space-size=32',
      `${__dirname}/support/pastLimits.js`,
      limit,
    ]);
    expect(String(refusal)).toContain(words);
  },
);
