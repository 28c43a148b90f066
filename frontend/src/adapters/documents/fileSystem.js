import { Directory, File, Paths } from 'expo-file-system';

const STORAGE_DIRECTORY_NAME = 'uploads';
const TEMPORARY_DIRECTORY_NAME = 'exports';

function createDirectory(parent, name) {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

function getStoredFile(name) {
  return new File(Paths.document, STORAGE_DIRECTORY_NAME, name);
}

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Stored files survive a restart and are addressed by name, because the path of the iOS container
 * changes with each update. Temporary files are addressed by URI, and the system may purge them.
 */
export const fileSystem = {
  /** Moves a temporary file into storage. */
  async storeFile(temporaryUri, name) {
    createDirectory(Paths.document, STORAGE_DIRECTORY_NAME);
    await new File(temporaryUri).move(getStoredFile(name));
  },

  /** Resolves with null if no file has that name. */
  async findStoredFileUri(name) {
    const file = getStoredFile(name);
    return file.exists ? file.uri : null;
  },

  async deleteStoredFile(name) {
    deleteIfExists(getStoredFile(name));
  },

  /** Resolves with the value that `FormData.append` takes for a file part. */
  async createFormPart(uri, { name, mimeType }) {
    return { uri, name, type: mimeType };
  },

  /** Writes text or bytes, replacing any earlier file of that name, and resolves with the URI. */
  async writeTemporaryFile(name, content) {
    const file = new File(createDirectory(Paths.cache, TEMPORARY_DIRECTORY_NAME), name);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },

  async deleteTemporaryFile(uri) {
    deleteIfExists(new File(uri));
  },

  /** Deletes everything that `writeTemporaryFile` wrote. */
  async clearTemporaryFiles() {
    deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
  },

  async getByteCount(uri) {
    return new File(uri).size;
  },

  readBytes(uri) {
    return new File(uri).bytes();
  },

  readBase64(uri) {
    return new File(uri).base64();
  },
};
