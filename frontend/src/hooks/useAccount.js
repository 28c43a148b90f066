import { useQuery } from '@tanstack/react-query';

import { getAccount } from '../services/accountService';

export const ACCOUNT_QUERY_KEY = ['account', 'me'];

async function fetchAccount() {
  const account = await getAccount();
  return { ...account, clockOffsetMs: Date.parse(account.serverTime) - Date.now() };
}

export function useAccountQuery(options) {
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: fetchAccount, ...options });
}

/**
 * The signed-in user: `{ user, carrier, cutoff, isOwner, clockOffsetMs, refetch }`. The navigator
 * loads the account before it shows a signed-in screen, so there is no loading state.
 */
export function useAccount() {
  const { data: account, refetch } = useAccountQuery({ refetchOnMount: false });
  return { ...account, isOwner: account.user.role === 'owner', refetch };
}
