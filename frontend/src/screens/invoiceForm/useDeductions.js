import { useState } from 'react';

import { useOpenBalances } from '../../hooks/usePayouts';
import { calculateDeductions } from '../../utils/deductions';

const NO_BALANCES = { chargesCents: 0, fuelCents: 0 };

/** What comes off `advanceCents` as the balances stand now, and the owner's choice to repay the fuel card from it. */
export function useDeductions(advanceCents) {
  const [paysFuelBalance, setPaysFuelBalance] = useState(false);
  const balances = useOpenBalances().data ?? NO_BALANCES;

  return {
    ...calculateDeductions(advanceCents, balances, paysFuelBalance),
    advanceCents,
    fuelBalanceCents: balances.fuelCents,
    paysFuelBalance,
    setPaysFuelBalance,
  };
}
