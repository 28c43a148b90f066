import { ImageManipulator } from 'expo-image-manipulator';

import { imageEncoder } from '../imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { rotationDegrees: 0, maxPixelCount: 3_000_000, quality: 0.7 };

function mockImage(size) {
  const image = { ...size, saveAsync: jest.fn(async () => ({ uri: 'file:///page.jpg' })), release: jest.fn() };
  const context = { resize: jest.fn(), rotate: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

it('scales a 12-megapixel photo to maxPixelCount and saves it as JPEG', async () => {
  const { image, context } = mockImage({ width: 3000, height: 4000 });

  expect(await imageEncoder.encodeJpeg('file:///photo.heic', OPTIONS)).toBe('file:///page.jpg');
  expect(context.resize).toHaveBeenCalledWith({ width: 1500, height: 2000 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('does not enlarge a small image', async () => {
  const { context } = mockImage({ width: 800, height: 600 });

  await imageEncoder.encodeJpeg('file:///photo.png', OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

it('rotates by rotationDegrees', async () => {
  const { context } = mockImage({ width: 800, height: 600 });

  await imageEncoder.encodeJpeg('file:///photo.png', { ...OPTIONS, rotationDegrees: 270 });

  expect(context.rotate).toHaveBeenCalledWith(270);
});

it('releases both bitmaps and both contexts when saving fails', async () => {
  const { image, context } = mockImage({ width: 3000, height: 4000 });
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(imageEncoder.encodeJpeg('file:///photo.heic', OPTIONS)).rejects.toThrow('disk full');
  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(2);
});
