import { PHOTO_MAX_BYTES } from '../shared/forumLimits.js';
import { invalidField } from './validate.js';

const JPEG_START = 'ffd8ff';
const MAX_PIXELS = 4096 * 4096;

/** Decodes a base64 JPEG to its end, so that nothing else is stored as a photo. */
export async function readPhoto(base64) {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > PHOTO_MAX_BYTES || bytes.toString('hex', 0, 3) !== JPEG_START) {
    throw invalidField('photo');
  }
  // Loaded here, so that no other function's cold start pays for it.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_PIXELS });
    const { width, height } = await image.metadata();
    await image.resize(8, 8, { fit: 'fill' }).raw().toBuffer();
    return { bytes, width, height };
  } catch {
    throw invalidField('photo');
  }
}
