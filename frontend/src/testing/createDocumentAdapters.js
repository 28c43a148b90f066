/**
 * Spies for the document adapters, over a file system in memory. `storedFiles` maps each stored name to the
 * URI that it came from; a page encoded from `uri` has the URI `encoded:<uri>`.
 */
export function createDocumentAdapters() {
  const storedFiles = new Map();

  return {
    storedFiles,
    cameraPermission: { requestAccess: jest.fn(async () => true) },
    filePicker: { pickPdf: jest.fn(async () => ({ uri: 'picked.pdf', name: 'rate con.pdf' })) },
    fileSystem: {
      storeFile: jest.fn(async (uri, name) => storedFiles.set(name, uri)),
      findStoredFileUri: async (name) => storedFiles.get(name) ?? null,
      deleteStoredFile: async (name) => storedFiles.delete(name),
      createFormPart: async (uri) => uri,
      writeTemporaryFile: jest.fn(async (name) => `temporary/${name}`),
      deleteTemporaryFile: jest.fn(async () => {}),
      getByteCount: jest.fn(async () => 1000),
      readBytes: async () => new Uint8Array(),
      readBase64: async (uri) => btoa(uri),
    },
    imageEncoder: { encodeJpeg: jest.fn(async (uri) => `encoded:${uri}`) },
    imagePicker: { pickImages: jest.fn(async () => ['photo.heic']) },
    printer: { printPdf: jest.fn(), printHtml: jest.fn(), createPdf: jest.fn(async () => 'created.pdf') },
    scanner: { scanPages: jest.fn(async () => ['scan.jpg']) },
    sharing: { shareFile: jest.fn() },
  };
}
