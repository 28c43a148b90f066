import { printAsync, printToFileAsync } from 'expo-print';

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

async function openPrintDialog(options) {
  try {
    await printAsync(options);
  } catch (error) {
    if (error.code !== CANCELLED_ERROR_CODE) {
      throw error;
    }
  }
}

export const printer = {
  printPdf(uri) {
    return openPrintDialog({ uri });
  },

  /** Images in `html` must be data URIs: iOS does not load local files. */
  printHtml(html) {
    return openPrintDialog({ html });
  },

  /**
   * Renders `html` on letter pages and resolves with the URI of a temporary PDF.
   * iOS takes its margins from `marginPoints`, and Android from the `@page` rule of `html`.
   */
  async createPdf(html, { marginPoints }) {
    const margins = { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints };
    const { uri } = await printToFileAsync({ html, margins });
    return uri;
  },
};
