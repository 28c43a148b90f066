import { getCalendarDate } from '../dates';
import { buildPayoutListItems, getPayoutState } from '../payouts';

it.each([
  [{ status: 'pending' }, 'pending'],
  [{ status: 'pending', holdReason: 'account_unverified' }, 'held'],
  [{ status: 'in_transit' }, 'inTransit'],
  [{ status: 'paid', amountCents: 1 }, 'paid'],
  [{ status: 'paid', amountCents: 0 }, 'offset'],
  [{ status: 'failed', isAwaitingReplacement: true }, 'returned'],
  [{ status: 'failed', isAwaitingReplacement: true, returnCode: 'R24' }, 'duplicate'],
  [{ status: 'failed', replacementPayoutId: 'payout-2' }, 'replaced'],
  [{ status: 'failed' }, 'cancelled'],
])('gives %j the state %s', (payout, expected) => {
  expect(getPayoutState(payout)).toBe(expected);
});

it('groups payouts by the month of the date they show, in the carrier’s time zone', () => {
  const payouts = [
    { id: 'paid', paymentDate: '2027-01-29', paidAt: '2027-02-01T03:00:00Z' },
    { id: 'returned', paymentDate: '2027-01-27', paidAt: '2027-01-27T18:00:00Z', failedAt: '2027-02-01T15:00:00Z' },
  ];

  const items = buildPayoutListItems(payouts, (value) => getCalendarDate(value, 'America/Chicago'));

  expect(items.map(({ id }) => id)).toEqual(['2027-02', 'returned', '2027-01', 'paid']);
});
