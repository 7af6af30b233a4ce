import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoOf } from './clock';

test('an instant is written as the runtime writes it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.parse('2999-12-31') }), (instantMs) => {
      expect(isoOf(instantMs)).toBe(new Date(instantMs).toISOString());
    }),
    { seed: 2027, numRuns: 2000 },
  );
});
