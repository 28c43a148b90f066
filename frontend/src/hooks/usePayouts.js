import { useQuery } from '@tanstack/react-query';

import * as payoutService from '../services/payoutService';
import { usePagedQuery } from './usePagedQuery';

export function usePayoutList() {
  return usePagedQuery({ queryKey: ['payouts', 'list'], fetchPage: payoutService.listPayouts });
}

export function usePayoutStatement(payoutId) {
  return useQuery({
    queryKey: ['payouts', 'statement', payoutId],
    queryFn: () => payoutService.getStatement(payoutId),
  });
}

/** The open charges and the fuel balance, which can come off the next advance. */
export function useOpenBalances() {
  return useQuery({ queryKey: ['payouts', 'openBalances'], queryFn: payoutService.getOpenBalances });
}
