import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useDates } from './useDates';
import { useNow } from './useNow';

/**
 * When an invoice approved now would be paid: `{ isToday, paymentDate, remainingMs }`.
 * `paymentDate` is null once the cut-off has passed and until the next one is fetched.
 */
export function useCutoff() {
  const { cutoff, refetch } = useAccount();
  const { today } = useDates();
  const remainingMs = Date.parse(cutoff.closesAt) - useNow();
  const hasPassed = remainingMs <= 0;

  useEffect(() => {
    if (hasPassed) refetch();
  }, [hasPassed, refetch]);

  const paymentDate = hasPassed ? null : cutoff.paymentDate;
  return { isToday: paymentDate === today, paymentDate, remainingMs };
}
