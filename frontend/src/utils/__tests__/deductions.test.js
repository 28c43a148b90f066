import deductionVectors from '../../../../test-vectors/deductions.json';
import { calculateDeductions } from '../deductions';

it.each(deductionVectors)(
  'deducts $balances from $advanceCents as the server does',
  ({ advanceCents, balances, paysFuelBalance, expected }) => {
    expect(calculateDeductions(advanceCents, balances, paysFuelBalance)).toEqual(expected);
  },
);
