import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/ui';
import { shareHtmlAsPdf } from '../services/fileService';
import * as reportService from '../services/reportService';
import { PAGE_MARGIN_POINTS } from '../utils/printLayout';
import { buildReportHtml, buildStatementHtml } from '../utils/reportHtml';
import { getPresetParams } from '../utils/reportRanges';
import { useAccount } from './useAccount';
import { useDates } from './useDates';

/** Every change to invoices, payouts or the fuel balance refetches the `invoices` topic. */
const REPORTS_KEY = ['invoices', 'reports'];

/** Without `params`, the report of this month so far. A driver's query never runs. */
export function useReport(params) {
  const { today } = useDates();
  const { isOwner } = useAccount();
  const reportParams = params ?? getPresetParams('month', 0, today);

  return useQuery({
    queryKey: [...REPORTS_KEY, 'range', reportParams],
    queryFn: () => reportService.getReport(reportParams),
    enabled: isOwner,
  });
}

export function useYearStatement(year) {
  return useQuery({ queryKey: [...REPORTS_KEY, 'year', year], queryFn: () => reportService.getYearStatement(year) });
}

/** A mutation that takes the format, `csv` or `pdf`. The PDF is made on the phone, so it works offline. */
function useShare({ shareCsv, buildHtml, pdfFileName }) {
  const { t, i18n } = useTranslation();
  const dates = useDates();
  const { carrier } = useAccount();

  function sharePdf() {
    const html = buildHtml({ t, dates, carrier, language: i18n.language });
    return shareHtmlAsPdf(html, { fileName: pdfFileName, marginPoints: PAGE_MARGIN_POINTS });
  }

  return useMutation({
    mutationFn: (format) => (format === 'csv' ? shareCsv() : sharePdf()),
    onError: (error) => showErrorToast(error),
  });
}

export function useShareReport(params, report) {
  return useShare({
    shareCsv: () => reportService.shareReportCsv(params),
    buildHtml: (context) => buildReportHtml(report, context),
    pdfFileName: `report-${params.from}-to-${params.to}.pdf`,
  });
}

export function useShareYearStatement(year, statement) {
  return useShare({
    shareCsv: () => reportService.shareYearStatementCsv(year),
    buildHtml: (context) => buildStatementHtml(statement, context),
    pdfFileName: `statement-${year}.pdf`,
  });
}
