import { openEventSocket } from '../../services/eventSocket';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { useLiveUpdates } from '../useLiveUpdates';

jest.mock('../../services/eventSocket');

function LiveUpdates() {
  useLiveUpdates();
  return null;
}

function isInvalidatedBy(topic, queryKey) {
  const { queryClient } = renderWithProviders(LiveUpdates);
  queryClient.setQueryData(queryKey, {});

  openEventSocket.mock.lastCall[0].onEvent(topic);

  return queryClient.getQueryState(queryKey).isInvalidated;
}

it.each([
  ['invoices', ['invoices', 'funding']],
  ['invoices', ['support', 'messages']],
  ['payouts', ['payouts', 'list']],
  ['payouts', ['invoices', 'reports']],
  ['fuelCards', ['fuelCards', 'overview']],
  ['documents', ['documents', 'list']],
  ['fuelStations', ['fuelStations', 'search']],
  ['fuelStations', ['loads', 'list']],
  ['debtors', ['loads', 'detail']],
  ['support', ['support', 'summary']],
  ['account', ['fuelCards', 'overview']],
  ['team', ['fuelCards', 'overview']],
])('on the topic %s invalidates the query %j', (topic, queryKey) => {
  expect(isInvalidatedBy(topic, queryKey)).toBe(true);
});

it('keeps the queries of an unrelated topic', () => {
  expect(isInvalidatedBy('support', ['loads', 'list'])).toBe(false);
});
