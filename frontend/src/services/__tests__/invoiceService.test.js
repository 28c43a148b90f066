import { client } from '../client';
import { listReadyDrafts, submitBatch } from '../invoiceService';

jest.mock('../client', () => ({ client: { get: jest.fn(), post: jest.fn() } }));

const OLDEST_DATE = '2026-10-30';

const createDraft = (id, overrides) => ({ id, invoiceDate: '2027-01-28', isReadyToSubmit: true, ...overrides });
const mockPage = (items, nextCursor = null) => client.get.mockResolvedValueOnce({ data: { items, nextCursor } });
const listReadyIds = async () => (await listReadyDrafts(OLDEST_DATE)).map(({ id }) => id);

it('lists the ready drafts of every page', async () => {
  mockPage([createDraft('first', { invoiceDate: OLDEST_DATE })], 'cursor-2');
  mockPage([createDraft('second', { invoiceDate: OLDEST_DATE })]);

  expect(await listReadyIds()).toEqual(['first', 'second']);
});

it('leaves out blocked and self-billed drafts', async () => {
  mockPage([createDraft('blocked', { isReadyToSubmit: false }), createDraft('billed', { billingState: 'shared' })]);

  expect(await listReadyIds()).toEqual([]);
});

it('requests no page after a draft that is too old to submit', async () => {
  mockPage([createDraft('old', { invoiceDate: '2026-10-29', isReadyToSubmit: false })], 'cursor-2');

  await listReadyIds();

  expect(client.get).toHaveBeenCalledTimes(1);
});

it('submits 51 drafts in two requests, and returns a result for each', async () => {
  const items = Array.from({ length: 51 }, (_, index) => ({ id: `draft-${index}` }));
  client.post.mockImplementation(async (_path, request) => ({ data: { results: request.items } }));

  expect(await submitBatch({ items, feeRateBps: 300 })).toEqual(items);
  expect(client.post.mock.calls.map(([, request]) => request)).toEqual([
    { items: items.slice(0, 50), feeRateBps: 300 },
    { items: items.slice(50), feeRateBps: 300 },
  ]);
});
