import fc from 'fast-check';

import { allocatePercentages } from './percentages';

describe('allocatePercentages', () => {
  it('rounds up the shares with the largest remainders', () => {
    expect(allocatePercentages([504, 249, 247])).toEqual([50, 25, 25]);
  });

  it('gives the remaining point of a tie to the first share', () => {
    expect(allocatePercentages([1, 1, 1])).toEqual([34, 33, 33]);
  });

  it('always adds up to 100', () => {
    const weightArbitrary = fc.double({ min: 0.001, max: 1e10, noNaN: true });
    fc.assert(
      fc.property(fc.array(weightArbitrary, { minLength: 1 }), (weights) => {
        expect(allocatePercentages(weights).reduce((sum, percent) => sum + percent)).toBe(100);
      }),
    );
  });
});
