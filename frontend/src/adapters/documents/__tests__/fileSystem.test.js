// expo-file-system's own in-memory mock stands behind these tests.
import { File } from 'expo-file-system';

import { fileSystem } from '../fileSystem';

it('moves a temporary file into storage, where its name finds it', async () => {
  const temporaryUri = await fileSystem.writeTemporaryFile('scan.jpg', new Uint8Array([1, 2, 3]));

  await fileSystem.storeFile(temporaryUri, 'moved.jpg');

  expect([...(await fileSystem.readBytes(await fileSystem.findStoredFileUri('moved.jpg')))]).toEqual([1, 2, 3]);
  expect(new File(temporaryUri).exists).toBe(false);
});

it('finds no URI for a deleted file', async () => {
  await fileSystem.storeFile(await fileSystem.writeTemporaryFile('scan.jpg', 'page'), 'deleted.jpg');

  await fileSystem.deleteStoredFile('deleted.jpg');

  expect(await fileSystem.findStoredFileUri('deleted.jpg')).toBeNull();
});

it('ignores the deletion of a file that does not exist', async () => {
  await expect(fileSystem.deleteStoredFile('absent.jpg')).resolves.toBeUndefined();
});

it('replaces a temporary file of the same name', async () => {
  await fileSystem.writeTemporaryFile('report.csv', 'a longer first version');

  const uri = await fileSystem.writeTemporaryFile('report.csv', 'abc');

  expect(await fileSystem.getByteCount(uri)).toBe(3);
  expect(await fileSystem.readBase64(uri)).toBe('YWJj');
});

it('clears temporary files and keeps stored ones', async () => {
  await fileSystem.storeFile(await fileSystem.writeTemporaryFile('scan.jpg', 'page'), 'kept.jpg');
  const temporaryUri = await fileSystem.writeTemporaryFile('packet.pdf', 'packet');

  await fileSystem.clearTemporaryFiles();

  expect(new File(temporaryUri).exists).toBe(false);
  expect(await fileSystem.findStoredFileUri('kept.jpg')).not.toBeNull();
});

it('gives a form part the type that Android requires', async () => {
  const part = await fileSystem.createFormPart('file:///1.jpg', { name: '1.jpg', mimeType: 'image/jpeg' });

  expect(part).toEqual({ uri: 'file:///1.jpg', name: '1.jpg', type: 'image/jpeg' });
});
