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

  /** Renders `html` on letter pages and resolves with the URI of a temporary PDF. */
  async createPdf(html) {
    const { uri } = await printToFileAsync({ html });
    return uri;
  },
};
