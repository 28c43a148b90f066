import { CSV_MEDIA_TYPE } from '../constants/documents';
import { client } from './client';
import { shareDownload } from './fileService';

/** @typedef {import('./api').components['schemas']} Schemas */

/**
 * @param {{ from: string, to: string, interval: Schemas['ReportInterval'], compareOffset?: Schemas['ReportInterval'] }} params
 * @returns {Promise<Schemas['BusinessReport']>}
 */
export async function getReport(params) {
  const { data } = await client.get('/reports', { params });
  return data;
}

/** @returns {Promise<Schemas['YearStatement']>} */
export async function getYearStatement(year) {
  const { data } = await client.get(`/reports/years/${year}`);
  return data;
}

export function shareReportCsv(params) {
  const fileName = `report-${params.from}-to-${params.to}.csv`;
  return shareDownload('/reports/csv', { fileName, mimeType: CSV_MEDIA_TYPE, params });
}

export function shareYearStatementCsv(year) {
  return shareDownload(`/reports/years/${year}/csv`, { fileName: `statement-${year}.csv`, mimeType: CSV_MEDIA_TYPE });
}
