import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from '../printer';
import { sharing } from '../sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const createCodedError = (code) => Object.assign(new Error(code), { code });

it('shares a file with the type that Android needs', async () => {
  await sharing.shareFile('file:///report.csv', { fileName: 'report.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///report.csv', { mimeType: 'text/csv', dialogTitle: 'report.csv' });
});

it('prints a PDF by its URI alone', async () => {
  await printer.printPdf('file:///packet.pdf');

  expect(printAsync).toHaveBeenLastCalledWith({ uri: 'file:///packet.pdf' });
});

it('treats closing the iOS print dialog as no error', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printHtml('<p>')).resolves.toBeUndefined();
});

it('passes on a failed print job', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.printHtml('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('returns the URI of a PDF made from HTML', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf', numberOfPages: 2 });

  expect(await printer.createPdf('<p>', { marginPoints: 0 })).toBe('file:///print.pdf');
});

it('passes the margins that iOS does not read from the HTML', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf' });

  await printer.createPdf('<p>', { marginPoints: 36 });

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', margins: { top: 36, right: 36, bottom: 36, left: 36 } });
});
