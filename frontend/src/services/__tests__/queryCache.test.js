import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { endSession, startSession } from '../../stores/sessionStore';
import { createPersistOptions } from '../queryCache';

let queryClient;

async function saveAndListKeys() {
  const options = createPersistOptions('user-1');
  await persistQueryClientSave({ queryClient, ...options });
  const stored = await options.persister.restoreClient();
  return stored?.clientState.queries.map(({ queryKey }) => queryKey[0]);
}

beforeEach(async () => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await startSession({ token: 'token', user: { id: 'user-1' } });
});

it('stores data whose last refetch failed', async () => {
  queryClient.setQueryData(['invoices'], []);
  await queryClient.prefetchQuery({ queryKey: ['invoices'], queryFn: () => Promise.reject(new Error('unreachable')) });

  expect(await saveAndListKeys()).toEqual(['invoices']);
});

it('skips a query that opts out', async () => {
  await queryClient.prefetchQuery({ queryKey: ['search'], queryFn: () => [], meta: { persist: false } });

  expect(await saveAndListKeys()).toEqual([]);
});

it('drops the oldest queries past the size limit', async () => {
  queryClient.setQueryData(['older'], 'x'.repeat(1_000_000), { updatedAt: 1 });
  queryClient.setQueryData(['newer'], 'x'.repeat(1_000_000), { updatedAt: 2 });

  expect(await saveAndListKeys()).toEqual(['newer']);
});

it('writes nothing after sign-out', async () => {
  queryClient.setQueryData(['invoices'], []);
  await endSession();

  expect(await saveAndListKeys()).toBeUndefined();
});
