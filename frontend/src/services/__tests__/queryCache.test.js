import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { endSession, startSession } from '../../stores/sessionStore';
import { createPersistOptions } from '../queryCache';

let queryClient;

async function saveAndListQueries() {
  const options = createPersistOptions('user-1');
  await persistQueryClientSave({ queryClient, ...options });
  const stored = await options.persister.restoreClient();
  return stored?.clientState.queries;
}

const saveAndListKeys = async () => (await saveAndListQueries())?.map(({ queryKey }) => queryKey[0]);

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

it('keeps the account although newer fuel routes would fill the limit', async () => {
  queryClient.setQueryData(['account', 'me'], 'x'.repeat(5_000), { updatedAt: 1 });
  queryClient.setQueryData(['fuelStations', 'search', 'Denver'], 'x'.repeat(749_000), { updatedAt: 2 });
  queryClient.setQueryData(['fuelStations', 'search', 'Boston'], 'x'.repeat(749_000), { updatedAt: 3 });

  expect(await saveAndListKeys()).toEqual(['fuelStations', 'account']);
});

it('stores the first five pages of a longer list', async () => {
  queryClient.setQueryData(['invoices'], { pages: [1, 2, 3, 4, 5, 6], pageParams: [null, 'a', 'b', 'c', 'd', 'e'] });

  const [query] = await saveAndListQueries();

  expect(query.state.data).toEqual({ pages: [1, 2, 3, 4, 5], pageParams: [null, 'a', 'b', 'c', 'd'] });
});

it('writes nothing after sign-out', async () => {
  queryClient.setQueryData(['invoices'], []);
  await endSession();

  expect(await saveAndListKeys()).toBeUndefined();
});
