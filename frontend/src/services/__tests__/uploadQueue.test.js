import { installAdapters } from '../../adapters/registry';
import { findUpload, getUploads, useUploadStore } from '../../stores/uploadStore';
import { createDocumentAdapters } from '../../testing/createDocumentAdapters';
import { captureFiles } from '../captureService';
import { addPages, createUpload, deleteUserUploads, enqueueUpload } from '../uploadQueue';

let adapters;

function createScan(uris, userId = 'user-1') {
  return createUpload({
    account: { userId, carrierId: 'carrier-1' },
    uris,
    mediaType: 'image/jpeg',
    type: 'bol',
    loadRef: null,
  });
}

const listStoredUris = () => [...adapters.storedFiles.values()];

beforeEach(() => {
  adapters = createDocumentAdapters();
  installAdapters(adapters);
  useUploadStore.setState({ uploads: [] });
});

it('lowers quality before resolution until a page fits in 400 KB', async () => {
  adapters.fileSystem.getByteCount.mockResolvedValueOnce(400_001).mockResolvedValueOnce(400_000);

  await enqueueUpload(await createScan(['1.jpg']));

  expect(adapters.imageEncoder.encodeJpeg.mock.calls.map(([, options]) => options)).toMatchObject([
    { maxPixelCount: 6_700_000, quality: 0.6 },
    { maxPixelCount: 6_700_000, quality: 0.35 },
  ]);
});

it('keeps every original and names the page when one cannot be encoded', async () => {
  const uploadId = await createScan(['1.jpg', '2.jpg']);
  adapters.imageEncoder.encodeJpeg.mockResolvedValueOnce('encoded').mockRejectedValueOnce(new Error('undecodable'));

  await expect(enqueueUpload(uploadId)).rejects.toMatchObject({ code: 'page_unreadable', details: { pageNumber: 2 } });

  expect(findUpload(uploadId).uploadState).toBe('editing');
  expect(listStoredUris()).toEqual(['1.jpg', '2.jpg']);
});

it('deletes the pages that a retake replaces', async () => {
  await addPages(await createScan(['1.jpg', '2.jpg']), ['3.jpg'], { replacesPages: true });

  expect(listStoredUris()).toEqual(['3.jpg']);
});

it('deletes the uploads of a deleted account and no others', async () => {
  await createScan(['mine.jpg']);
  await createScan(['theirs.jpg'], 'user-2');

  await deleteUserUploads('user-1');

  expect(getUploads()).toMatchObject([{ userId: 'user-2' }]);
  expect(listStoredUris()).toEqual(['theirs.jpg']);
});

it('refuses a PDF over 25 MB before storing it', async () => {
  adapters.fileSystem.getByteCount.mockResolvedValue(25 * 1024 * 1024 + 1);

  await expect(captureFiles('pdf')).rejects.toMatchObject({ code: 'document_too_large' });
});

it('does not open the scanner without the camera permission', async () => {
  adapters.cameraPermission.requestAccess.mockResolvedValue(false);

  await expect(captureFiles('scanner')).rejects.toMatchObject({ code: 'camera_denied' });
  expect(adapters.scanner.scanPages).not.toHaveBeenCalled();
});
