import fc from 'fast-check';

import feeVectors from '../../../../test-vectors/fees.json';
import { calculateFees, formatCents, formatDollars, formatMills, formatRate } from '../money';
import { parseAmount } from '../typedValues';

const SEEDED = { seed: 20270128 };
const amounts = fc.integer({ min: 0, max: 99_999_999_999 });
const terms = fc.integer({ min: 0, max: 10_000 }).chain((advanceRateBps) =>
  fc.record({
    advanceRateBps: fc.constant(advanceRateBps),
    feeRateBps: fc.integer({ min: 0, max: 10_000 - advanceRateBps }),
  }),
);

describe('calculateFees', () => {
  it.each(feeVectors)('matches the vector for $amountCents at $advanceRateBps and $feeRateBps', (vector) => {
    expect(calculateFees(vector.amountCents, vector)).toMatchObject(vector.expected);
  });

  it('rounds as exact integer arithmetic does', () => {
    const applyRateExactly = (cents, rateBps) => Number((BigInt(cents) * BigInt(rateBps) + 5_000n) / 10_000n);

    fc.assert(
      fc.property(amounts, terms, (amountCents, rates) => {
        expect(calculateFees(amountCents, rates)).toMatchObject({
          advanceCents: applyRateExactly(amountCents, rates.advanceRateBps),
          feeCents: applyRateExactly(amountCents, rates.feeRateBps),
        });
      }),
      SEEDED,
    );
  });

  it('pays the amount less the fee, or one cent more', () => {
    fc.assert(
      fc.property(amounts, terms, (amountCents, rates) => {
        const { netCents, feeCents } = calculateFees(amountCents, rates);
        expect([0, 1]).toContain(netCents + feeCents - amountCents);
      }),
      SEEDED,
    );
  });
});

describe('formatting', () => {
  it.each([
    [formatCents, 0, '$0.00'],
    [formatCents, -0, '$0.00'],
    [formatCents, 5, '$0.05'],
    [formatCents, 10_000_000, '$100,000.00'],
    [formatCents, -6_000, '−$60.00'],
    [formatDollars, 238_450, '$2,385'],
    [formatDollars, -49, '$0'],
    [formatMills, 3_459, '$3.459'],
    [formatRate, 9_700, '97%'],
    [formatRate, 250, '2.5%'],
  ])('%p turns %p into %p', (format, value, expected) => {
    expect(format(value)).toBe(expected);
  });

  it('parses a formatted amount back to the same cents', () => {
    fc.assert(
      fc.property(amounts, (cents) => parseAmount(formatCents(cents)) === cents),
      SEEDED,
    );
  });
});
