// What the printed reports contain. `context` is `{ t, dates, carrier, language }`.
import { formatCents, formatInteger } from './money';
import { buildFigures, buildPage, buildSideBySide, buildTable } from './printLayout';
import { AGE_BANDS, describePeriod, listStatementSections } from './reportFigures';
import { joinParts } from './text';

/** The field of `PeriodTotals` for each key under `reports.figure`. */
const HEADLINE_FIELDS = { revenue: 'revenueCents', fees: 'feeCents', fuel: 'fuelCents', net: 'netCents' };
const PERIOD_FIELDS = { ...HEADLINE_FIELDS, deposits: 'depositCents' };

function describeLetterhead({ t, carrier }) {
  const { addressLine, phone, mcNumber, dotNumber, einLast4 } = carrier.company;
  const identifiers = joinParts(
    mcNumber && `MC ${mcNumber}`,
    `USDOT ${dotNumber}`,
    t('reports.pdf.ein', { last4: einLast4 }),
  );
  return { name: carrier.legalName, lines: [joinParts(addressLine, phone), identifiers].filter(Boolean) };
}

function buildSummary(totals, { t }) {
  const figures = Object.entries(HEADLINE_FIELDS).map(([name, field]) => [
    t(`reports.figure.${name}`),
    formatCents(totals[field]),
  ]);
  const tables = listStatementSections(totals).map(({ name, lines }) =>
    buildTable({
      title: t(`reports.section.${name}`),
      rows: lines.map((line) => ({
        cells: [t(`reports.figure.${line.name}`), formatCents(line.cents)],
        isTotal: line.isTotal,
      })),
    }),
  );
  return buildFigures(figures) + buildSideBySide(...tables);
}

function buildPeriodTable({ periods, totals, interval }, { t, dates }) {
  const formatFigures = (period) => [
    formatInteger(period.invoiceCount),
    ...Object.values(PERIOD_FIELDS).map((field) => formatCents(period[field])),
  ];

  return buildTable({
    title: t(`reports.by.${interval}`),
    headers: [
      t('reports.pdf.period'),
      t('reports.pdf.invoices'),
      ...Object.keys(PERIOD_FIELDS).map((name) => t(`reports.figure.${name}`)),
    ],
    rows: [
      ...periods.map((period) => ({ cells: [describePeriod(period, interval, dates), ...formatFigures(period)] })),
      { cells: [t('reports.pdf.total'), ...formatFigures(totals)], isTotal: true },
    ],
  });
}

function buildDaysToPayTable({ debtors }, { t }) {
  return buildTable({
    title: t('reports.daysToPay.title'),
    headers: [t('reports.pdf.broker'), t('reports.pdf.invoicesPaid'), t('reports.pdf.averageDays')],
    rows: debtors.map((debtor) => ({ cells: [debtor.debtorName, debtor.invoiceCount, debtor.averageDays] })),
  });
}

function buildOwedTable(owed, { t, dates }) {
  if (owed.debtors.length === 0) return '';

  const formatOwed = ({ centsByAge, totalCents }) => [...centsByAge, totalCents].map(formatCents);
  return buildTable({
    title: t('reports.pdf.owed', { date: dates.formatPattern(owed.asOf, t('dates.monthDayYear')) }),
    headers: [
      t('reports.pdf.broker'),
      ...AGE_BANDS.map(({ name }) => t(`reports.owed.${name}`)),
      t('reports.pdf.total'),
    ],
    rows: [
      ...owed.debtors.map((debtor) => ({
        cells: [debtor.debtorName ?? t('reports.owed.noBroker'), ...formatOwed(debtor)],
      })),
      { cells: [t('reports.pdf.total'), ...formatOwed(owed)], isTotal: true },
    ],
  });
}

function buildDocument({ title, range, blocks, notes = [] }, context) {
  const { t, dates, language } = context;

  return buildPage({
    language,
    letterhead: describeLetterhead(context),
    title,
    period: dates.formatRange(range, { showsYear: true }),
    dateLine: t('reports.pdf.prepared', { date: dates.formatPattern(dates.today, t('dates.monthDayYear')) }),
    blocks,
    notes: [...notes, t('reports.basis'), t('reports.pdf.disclaimer')],
  });
}

/** @param {import('../services/api').components['schemas']['BusinessReport']} report */
export function buildReportHtml(report, context) {
  const { t } = context;
  const { totals, daysToPay, owed, inReviewCents } = report;
  const blocks = [
    buildSummary(totals, context),
    buildPeriodTable(report, context),
    buildOwedTable(owed, context),
    buildDaysToPayTable(daysToPay, context),
  ];
  const notes = [
    inReviewCents > 0 && t('reports.pdf.inReview', { amount: formatCents(inReviewCents) }),
    owed.totalCents > 0 &&
      t('reports.pdf.owedSplit', {
        factored: formatCents(owed.totalCents - owed.notFactoredCents),
        notFactored: formatCents(owed.notFactoredCents),
      }),
  ].filter(Boolean);
  return buildDocument({ title: t('reports.pdf.title'), range: totals, blocks, notes }, context);
}

/**
 * The current year's statement ends today, so that it cannot pass for a whole year's.
 *
 * @param {import('../services/api').components['schemas']['YearStatement']} statement
 */
export function buildStatementHtml({ year, totals, months }, context) {
  const { today } = context.dates;
  const range = { from: totals.from, to: totals.to < today ? totals.to : today };
  const periods = months.filter((month) => month.from <= today);
  const blocks = [buildSummary(totals, context), buildPeriodTable({ periods, totals, interval: 'month' }, context)];
  return buildDocument({ title: context.t('reports.statement.pdfTitle', { year }), range, blocks }, context);
}
