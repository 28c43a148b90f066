import { createInvoice } from '../../testing/createInvoice';
import {
  buildInvoiceListItems,
  buildTimelineSteps,
  getShortNumber,
  hasQueuedScan,
  summarizePayouts,
} from '../invoices';

const today = '2027-01-28';

it.each([
  ['INV-1043', '1043'],
  ['inv #7', '7'],
  ['INVERNESS-2', 'INVERNESS-2'],
  ['BR-12', 'BR-12'],
])('getShortNumber(%j) is %j', (number, expected) => {
  expect(getShortNumber(number)).toBe(expected);
});

describe('buildInvoiceListItems', () => {
  const invoices = [
    { id: 'a', invoiceDate: '2027-01-30', amountCents: 1 },
    { id: 'b', invoiceDate: today, amountCents: 200 },
    { id: 'c', invoiceDate: today, amountCents: null },
    { id: 'd', invoiceDate: '2027-01-03', amountCents: 30 },
    { id: 'e', invoiceDate: '2026-12-31', amountCents: 4 },
  ];
  const listHeaders = (hasNextPage) =>
    buildInvoiceListItems(invoices, { today, hasNextPage }).filter(({ type }) => type === 'header');

  it('groups by today and then by month', () => {
    const ids = buildInvoiceListItems(invoices, { today, hasNextPage: false }).map(({ id }) => id);

    expect(ids).toEqual(['postdated', 'a', 'today', 'b', 'c', '2027-01', 'd', '2026-12', 'e']);
  });

  it('counts a draft without an amount as zero', () => {
    expect(listHeaders(false)[1].totals).toEqual({ count: 2, amountCents: 200 });
  });

  it('omits the totals of a group that the next page may continue', () => {
    expect(listHeaders(true).at(-1).totals).toBeNull();
  });
});

describe('buildTimelineSteps', () => {
  const timeline = ['created', 'submitted', 'funded', 'packet_mailed'].map((kind) => ({ kind }));
  const fundedInvoice = createInvoice({ status: 'funded', invoiceDate: '2027-01-18', timeline });

  it('marks the last status change as current', () => {
    expect(buildTimelineSteps(fundedInvoice, today).find(({ isCurrent }) => isCurrent).kind).toBe('funded');
  });

  it('estimates the debtor’s payment from its days to pay', () => {
    expect(buildTimelineSteps(fundedInvoice, today).at(-1)).toMatchObject({
      kind: 'paid_by_debtor',
      expectedInDays: 22,
    });
  });

  it('gives no estimate once the usual days have passed', () => {
    expect(buildTimelineSteps(fundedInvoice, '2027-03-01').at(-1).expectedInDays).toBeNull();
  });
});

describe('summarizePayouts', () => {
  const advance = { kind: 'advance', status: 'pending', amountCents: 180_000, paymentDate: today };

  it.each([
    [{}, 'dueToday'],
    [{ paymentDate: '2027-01-29' }, 'dueLater'],
    [{ paymentDate: '2027-01-27' }, 'overdue'],
    [{ holdReason: 'account_unverified' }, 'held'],
    [{ status: 'failed' }, 'returned'],
    [{ status: 'paid' }, 'funded'],
    [{ status: 'paid', amountCents: 0 }, 'fundedByDeductions'],
  ])('describes an advance with %j as %s', (changes, expected) => {
    expect(summarizePayouts([{ ...advance, ...changes }], today).state).toBe(expected);
  });

  it('follows the replacement of a returned advance', () => {
    expect(summarizePayouts([{ ...advance, status: 'failed' }, advance], today).state).toBe('dueToday');
  });

  it('adds a paid reserve release to the advance', () => {
    const release = { kind: 'reserve_release', status: 'paid', amountCents: 15_000 };

    expect(summarizePayouts([{ ...advance, status: 'paid' }, release], today).amountCents).toBe(195_000);
  });
});

it.each([
  ['queued', true],
  ['uploading', true],
  ['editing', false],
  ['failed', false],
])('hasQueuedScan for an upload in state %s is %s', (uploadState, expected) => {
  const uploads = [{ type: 'bol', loadRef: 'ld 48213', uploadState }];

  expect(hasQueuedScan(uploads, { documentType: 'bol', loadRef: 'LD-48213' })).toBe(expected);
});
