import { imageEncoder } from '../../../frontend/src/adapters/documents/imageEncoder';
import { recordHandOff } from '../../preview/phoneStore';
import { setCameraDenied, useCameraStore } from './cameraStore';
import { createFakeFileSystem, listStoredFileNames } from './createFakeFileSystem';
import { openPickerDialog } from './openPickerDialog';

async function pickImageUris(title) {
  const files = await openPickerDialog({ title, extension: 'jpg' });
  return files.map(({ uri }) => uri);
}

async function pickPdf() {
  const [file] = await openPickerDialog({ title: 'Stand-in file picker', extension: 'pdf' });
  return file ?? null;
}

/** Sharing downloads the file. */
function createFakeSharing() {
  return {
    async shareFile(uri, { fileName }) {
      recordHandOff('share', fileName);
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
  };
}

/** Printing opens the pages in a new tab. A browser cannot write a PDF, so `createPdf` keeps the HTML. */
function createFakePrinter() {
  const createHtmlUri = (html) => URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
  async function openPages(format, uri) {
    recordHandOff('print', format);
    window.open(uri, '_blank');
  }

  return {
    printPdf: (uri) => openPages('PDF', uri),
    printHtml: (html) => openPages('HTML', createHtmlUri(html)),
    createPdf: async (html) => createHtmlUri(html),
  };
}

export function createFakeDocumentAdapters() {
  window.preview = { ...window.preview, setCameraDenied, listStoredFileNames };

  return {
    cameraPermission: { requestAccess: async () => !useCameraStore.getState().isDenied },
    filePicker: { pickPdf },
    fileSystem: createFakeFileSystem(),
    // The real adapter: its library also has a canvas implementation.
    imageEncoder,
    imagePicker: { pickImages: () => pickImageUris('Stand-in photo library') },
    printer: createFakePrinter(),
    scanner: { scanPages: () => pickImageUris('Stand-in scanner') },
    sharing: createFakeSharing(),
  };
}
