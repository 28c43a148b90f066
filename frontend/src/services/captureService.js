import { getAdapters } from '../adapters/registry';
import { JPEG_MEDIA_TYPE, MAX_DOCUMENT_BYTE_COUNT, MAX_PAGE_COUNT, PDF_MEDIA_TYPE } from '../constants/documents';
import { ApiError } from '../utils/errors';

function describeImages(uris) {
  return uris.length > 0 ? { uris, mediaType: JPEG_MEDIA_TYPE } : null;
}

async function scanPages() {
  const { cameraPermission, scanner } = getAdapters();
  if (!(await cameraPermission.requestAccess())) throw new ApiError({ code: 'camera_denied' });

  try {
    return describeImages(await scanner.scanPages({ maxPageCount: MAX_PAGE_COUNT }));
  } catch (error) {
    throw new ApiError({ code: 'scanner_unavailable', message: error.message });
  }
}

async function pickPhotos() {
  return describeImages(await getAdapters().imagePicker.pickImages({ maxPageCount: MAX_PAGE_COUNT }));
}

async function pickPdf() {
  const { filePicker, fileSystem } = getAdapters();
  const file = await filePicker.pickPdf();
  if (!file) return null;

  if ((await fileSystem.getByteCount(file.uri)) > MAX_DOCUMENT_BYTE_COUNT) {
    await fileSystem.deleteTemporaryFile(file.uri);
    throw new ApiError({ code: 'document_too_large' });
  }
  return { uris: [file.uri], mediaType: PDF_MEDIA_TYPE, originalName: file.name };
}

const CAPTURE_FUNCTIONS = { scanner: scanPages, photos: pickPhotos, pdf: pickPdf };

/**
 * Opens the scanner or a picker. Resolves with temporary files, or with null if the user cancels.
 *
 * @param {'scanner' | 'photos' | 'pdf'} source
 * @returns {Promise<{ uris: string[], mediaType: string, originalName?: string } | null>}
 */
export function captureFiles(source) {
  return CAPTURE_FUNCTIONS[source]();
}
