import { getAdapters } from '../adapters/registry';
import { MAX_PAGE_BYTE_COUNT } from '../constants/documents';

/**
 * Tried in order. Quality falls before resolution does, because small print survives JPEG artifacts
 * better than downscaling. The first three are a letter page at 270 dpi; the last fits random noise.
 */
const ENCODING_STEPS = [
  { maxPixelCount: 6_700_000, quality: 0.6 },
  { maxPixelCount: 6_700_000, quality: 0.35 },
  { maxPixelCount: 6_700_000, quality: 0.2 },
  { maxPixelCount: 5_800_000, quality: 0.2 },
  { maxPixelCount: 4_700_000, quality: 0.2 },
  { maxPixelCount: 3_500_000, quality: 0.2 },
  { maxPixelCount: 2_100_000, quality: 0.2 },
  { maxPixelCount: 700_000, quality: 0.2 },
];

/** Resolves with the URI of a temporary JPEG of at most MAX_PAGE_BYTE_COUNT. */
export async function encodePage(uri, rotationDegrees) {
  const { fileSystem, imageEncoder } = getAdapters();

  for (const step of ENCODING_STEPS) {
    const encodedUri = await imageEncoder.encodeJpeg(uri, { ...step, rotationDegrees });
    if ((await fileSystem.getByteCount(encodedUri)) <= MAX_PAGE_BYTE_COUNT) return encodedUri;
    await fileSystem.deleteTemporaryFile(encodedUri);
  }
  throw new Error(`No encoding step fits ${uri} in ${MAX_PAGE_BYTE_COUNT} bytes`);
}
