import DocumentScanner from 'react-native-document-scanner-plugin';

/** The system's document camera, with edge detection: VisionKit on iOS and ML Kit on Android. */
export const scanner = {
  /**
   * Resolves with one temporary JPEG URI per page, or with none if the user cancels.
   * The caller obtains the camera permission first and deletes the files. iOS ignores `maxPageCount`.
   */
  async scanPages({ maxPageCount }) {
    const { scannedImages } = await DocumentScanner.scanDocument({ maxNumDocuments: maxPageCount });
    return scannedImages ?? [];
  },
};
