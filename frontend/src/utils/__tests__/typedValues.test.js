import vectors from '../../../../test-vectors/typed-values.json';
import { normalizeLoadRef, parseAmount, parseDotNumber, parseEin, parseEmail, parseMcNumber } from '../typedValues';

describe.each([
  ['amount', parseAmount],
  ['mcNumber', parseMcNumber],
  ['dotNumber', parseDotNumber],
  ['ein', parseEin],
  ['email', parseEmail],
  ['loadReference', normalizeLoadRef],
])('%s', (name, parse) => {
  it.each(vectors[name])('reads $input as $expected', ({ input, expected }) => {
    expect(parse(input)).toBe(expected);
  });
});
