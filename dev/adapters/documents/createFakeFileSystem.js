const DATABASE_NAME = 'preview.files';
const STORE_NAME = 'files';

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Resolves with the request's result once its transaction has committed. */
async function runTransaction(createRequest) {
  const transaction = (await openDatabase()).transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

const readBlob = async (uri) => (await fetch(uri)).blob();
const readBytes = async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer());

export function listStoredFileNames() {
  return runTransaction((store) => store.getAllKeys());
}

/** Stored files live in IndexedDB, and so survive a reload. Every URI is a blob URL. */
export function createFakeFileSystem() {
  return {
    async storeFile(temporaryUri, name) {
      const blob = await readBlob(temporaryUri);
      await runTransaction((store) => store.put(blob, name));
      URL.revokeObjectURL(temporaryUri);
    },
    async findStoredFileUri(name) {
      const blob = await runTransaction((store) => store.get(name));
      return blob ? URL.createObjectURL(blob) : null;
    },
    deleteStoredFile: (name) => runTransaction((store) => store.delete(name)),
    createFormPart: async (uri, { name, mimeType }) => new File([await readBlob(uri)], name, { type: mimeType }),
    async writeTemporaryFile(name, content) {
      return URL.createObjectURL(new Blob([content], { type: name.endsWith('.pdf') ? 'application/pdf' : '' }));
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    clearTemporaryFiles: async () => {},
    getByteCount: async (uri) => (await readBlob(uri)).size,
    readBytes,
    readBase64: async (uri) => btoa(Array.from(await readBytes(uri), (byte) => String.fromCharCode(byte)).join('')),
  };
}
