// The printable form of the reports. `context` is `{ t, dates, carrier, language }`.
import { lightColors } from '../theme/colors';
import { formatCents } from './money';
import { AGE_BANDS, describePeriod, listStatementLines } from './reportFigures';
import { joinParts } from './text';

const PERIOD_FIELDS = {
  revenue: 'revenueCents',
  fees: 'feeCents',
  fuel: 'fuelCents',
  net: 'netCents',
  deposits: 'depositCents',
};

export const PAGE_MARGIN_POINTS = 36;

const STYLE = `
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  body { margin: 0; color: ${lightColors.text}; font: 12px/1.45 -apple-system, Roboto, Arial, sans-serif; }
  header { padding-bottom: 12px; border-bottom: 3px solid ${lightColors.primary}; }
  h1 { margin: 0; font-size: 24px; }
  h2 { margin: 22px 0 4px; color: ${lightColors.primary}; font-size: 14px; break-after: avoid; }
  p { margin: 4px 0 0; color: ${lightColors.textSecondary}; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 5px 0 5px 12px; border-bottom: 1px solid ${lightColors.divider}; text-align: right; }
  th:first-child, td:first-child { padding-left: 0; text-align: left; }
  th { color: ${lightColors.textSecondary}; font-size: 11px; }
  .total { font-weight: 700; }
  footer { margin-top: 22px; font-size: 10px; }`;

function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

const buildElement = (tag, text) => `<${tag}>${escapeHtml(text)}</${tag}>`;
const buildCells = (tag, cells) => cells.map((cell) => buildElement(tag, cell)).join('');

function buildTable({ title, headers, rows, total }) {
  if (rows.length === 0) return '';
  return `${buildElement('h2', title)}<table>
    ${headers ? `<thead><tr>${buildCells('th', headers)}</tr></thead>` : ''}
    <tbody>${rows.map((row) => `<tr>${buildCells('td', row)}</tr>`).join('')}
    ${total ? `<tr class="total">${buildCells('td', total)}</tr>` : ''}</tbody></table>`;
}

function buildPage(title, tables, { t, dates, carrier, language }) {
  const { mcNumber, dotNumber } = carrier.company;
  const preparedOn = dates.formatPattern(dates.today, t('dates.monthDayYear'));
  return `<!doctype html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width">${buildElement('title', title)}<style>${STYLE}</style></head><body>
    <header>${buildElement('h1', title)}
    ${buildElement('p', joinParts(carrier.legalName, mcNumber && `MC ${mcNumber}`, `USDOT ${dotNumber}`))}</header>
    ${tables.map(buildTable).join('')}
    <footer>${buildElement('p', t('reports.basis'))}${buildElement('p', t('reports.pdf.prepared', { date: preparedOn }))}</footer>
    </body></html>`;
}

function describeTotals(totals, { t }) {
  const lines = [['revenue', totals.revenueCents], ...listStatementLines(totals)];
  return {
    title: t('reports.pdf.summary'),
    rows: lines.map(([name, cents]) => [t(`reports.figure.${name}`), formatCents(cents)]),
  };
}

function describePeriods(periods, totals, interval, { t, dates }) {
  const formatFigures = (period) => Object.values(PERIOD_FIELDS).map((field) => formatCents(period[field]));
  return {
    title: t(`reports.by.${interval}`),
    headers: [t('reports.pdf.period'), ...Object.keys(PERIOD_FIELDS).map((name) => t(`reports.figure.${name}`))],
    rows: periods.map((period) => [describePeriod(period, interval, dates), ...formatFigures(period)]),
    total: [t('reports.pdf.total'), ...formatFigures(totals)],
  };
}

export function buildReportHtml({ totals, periods, interval, daysToPay, owed }, context) {
  const { t, dates } = context;
  const formatOwed = ({ centsByAge, totalCents }) => [...centsByAge, totalCents].map(formatCents);
  const tables = [
    describeTotals(totals, context),
    describePeriods(periods, totals, interval, context),
    {
      title: t('reports.daysToPay.title'),
      headers: [t('reports.pdf.broker'), t('reports.pdf.invoicesPaid'), t('reports.pdf.averageDays')],
      rows: daysToPay.debtors.map((debtor) => [debtor.debtorName, debtor.invoiceCount, debtor.averageDays]),
    },
    {
      title: joinParts(t('reports.owed.title'), dates.formatDate(owed.asOf)),
      headers: [
        t('reports.pdf.broker'),
        ...AGE_BANDS.map(({ name }) => t(`reports.owed.${name}`)),
        t('reports.pdf.total'),
      ],
      rows: owed.debtors.map((debtor) => [debtor.debtorName ?? t('reports.owed.noBroker'), ...formatOwed(debtor)]),
      total: [t('reports.pdf.total'), ...formatOwed(owed)],
    },
  ];
  return buildPage(t('reports.pdf.title', { range: dates.formatRange(totals, { showsYear: true }) }), tables, context);
}

export function buildStatementHtml({ year, totals, months }, context) {
  const tables = [describeTotals(totals, context), describePeriods(months, totals, 'month', context)];
  return buildPage(context.t('reports.statement.pdfTitle', { year }), tables, context);
}
