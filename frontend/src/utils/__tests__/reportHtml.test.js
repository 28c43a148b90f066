import { i18n } from '../../i18n';
import { createAccount } from '../../testing/createAccount';
import { createDateFormatters } from '../dates';
import { buildReportHtml, buildStatementHtml } from '../reportHtml';

const TODAY = '2027-01-10';
const t = i18n.getFixedT('en');
const dates = createDateFormatters({ timeZone: 'America/Chicago', today: TODAY, language: 'en', t });
const context = { t, dates, carrier: createAccount().carrier, language: 'en' };

const totals = {
  from: '2027-01-01',
  to: TODAY,
  invoiceCount: 2,
  factoredCents: 200_000,
  notFactoredCents: 50_000,
  revenueCents: 250_000,
  feeCents: 6000,
  fuelCents: 32_990,
  netCents: 211_010,
  depositCents: 146_010,
  fuelRepaidCents: 32_990,
  chargesRepaidCents: 15_000,
};
const report = {
  totals,
  periods: [totals],
  interval: 'week',
  inReviewCents: 0,
  daysToPay: { debtors: [] },
  owed: { asOf: TODAY, totalCents: 0, notFactoredCents: 0, centsByAge: [0, 0, 0, 0], debtors: [] },
};

it.each([
  ['Revenue', '$2,500.00'],
  ['Factoring fees', '−$60.00'],
  ['Left after fees and fuel', '$2,110.10'],
  ['Payouts before deductions', '$1,940.00'],
  ['Charges taken from payouts', '−$150.00'],
])('lists "%s" as %s', (label, expected) => {
  expect(buildReportHtml(report, context)).toContain(`<td>${label}</td><td>${expected}</td>`);
});

it('escapes a broker’s name', () => {
  const daysToPay = { debtors: [{ debtorName: '<img src=x>', invoiceCount: 1, averageDays: 21 }] };

  expect(buildReportHtml({ ...report, daysToPay }, context)).toContain('<td>&#60;img src=x&#62;</td>');
});

it('escapes the carrier’s name in the letterhead and in the style sheet', () => {
  const carrier = { ...context.carrier, legalName: 'A&B "</style><i>' };

  const html = buildReportHtml(report, { ...context, carrier });

  expect(html).toContain('<strong>A&#38;B &#34;');
  expect(html).not.toContain('<i>');
});

it('ends the current year’s statement today', () => {
  const months = [
    { ...totals, to: '2027-01-31' },
    { ...totals, from: '2027-02-01', to: '2027-02-28' },
  ];

  const html = buildStatementHtml({ year: 2027, totals: { ...totals, to: '2027-12-31' }, months }, context);

  expect(html).toContain('<b>Jan 1–10, 2027</b>');
  expect(html).toContain('January');
  expect(html).not.toContain('February');
});
