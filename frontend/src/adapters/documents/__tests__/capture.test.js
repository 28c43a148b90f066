import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { cameraPermission } from '../cameraPermission';
import { filePicker } from '../filePicker';
import { imagePicker } from '../imagePicker';
import { scanner } from '../scanner';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));

describe('scanner', () => {
  it('returns the scanned pages, asking for at most maxPageCount', async () => {
    DocumentScanner.scanDocument.mockResolvedValue({ status: 'success', scannedImages: ['file:///1.jpg'] });

    expect(await scanner.scanPages({ maxPageCount: 50 })).toEqual(['file:///1.jpg']);
    expect(DocumentScanner.scanDocument).toHaveBeenCalledWith({ maxNumDocuments: 50 });
  });

  it('returns no pages when the user cancels', async () => {
    DocumentScanner.scanDocument.mockResolvedValue({ status: 'cancel' });

    expect(await scanner.scanPages({ maxPageCount: 50 })).toEqual([]);
  });
});

it.each([true, false])('cameraPermission reports granted=%s', async (granted) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });

  expect(await cameraPermission.requestAccess()).toBe(granted);
});

describe('imagePicker', () => {
  it('returns several images in the order chosen', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///b.heic' }, { uri: 'file:///a.jpg' }],
    });

    expect(await imagePicker.pickImages({ maxPageCount: 50 })).toEqual(['file:///b.heic', 'file:///a.jpg']);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ orderedSelection: true, selectionLimit: 50 }),
    );
  });

  it('returns no images when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.pickImages({ maxPageCount: 50 })).toEqual([]);
  });
});

describe('filePicker', () => {
  it('returns a copy of the PDF, which the app may move', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///c.pdf', name: 'rate.pdf', size: 9 }],
    });

    expect(await filePicker.pickPdf()).toEqual({ uri: 'file:///c.pdf', name: 'rate.pdf' });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: 'application/pdf', copyToCacheDirectory: true });
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickPdf()).toBeNull();
  });
});
