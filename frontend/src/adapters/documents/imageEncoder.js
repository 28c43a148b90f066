import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function renderImage(source, transform) {
  const context = ImageManipulator.manipulate(source);
  try {
    transform?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export const imageEncoder = {
  /**
   * Writes any image that the system decodes, HEIC included, as an upright JPEG without metadata,
   * and resolves with its temporary URI. An image within `maxPixelCount` keeps its size.
   */
  async encodeJpeg(uri, { rotationDegrees, maxPixelCount, quality }) {
    const original = await renderImage(uri);
    let transformed;
    try {
      const scale = Math.sqrt(maxPixelCount / (original.width * original.height));
      transformed = await renderImage(original, (context) => {
        if (scale < 1) {
          context.resize({
            width: Math.floor(original.width * scale),
            height: Math.floor(original.height * scale),
          });
        }
        if (rotationDegrees !== 0) {
          context.rotate(rotationDegrees);
        }
      });
      const result = await transformed.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return result.uri;
    } finally {
      original.release();
      transformed?.release();
    }
  },
};
