import { LIMITS } from '@fitness/core';
import sharp, { type OutputInfo, type ResizeOptions } from 'sharp';
import { Refusal, invalid } from '../refusal';
import type { PhotoSize } from './store';

const LONGEST_SIDE_PX: Record<PhotoSize, number> = { full: 1280, thumbnail: 360 };
const JPEG_QUALITY = 75;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

const fitting = (size: PhotoSize): ResizeOptions => ({
  width: LONGEST_SIDE_PX[size],
  height: LONGEST_SIDE_PX[size],
  fit: 'inside',
  withoutEnlargement: true,
});

async function decode(upload: Buffer): Promise<{ data: Buffer; info: OutputInfo }> {
  // Some phones write harmless oddities that count as warnings. A cut-off file is still an error.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format))
    throw invalid('bad-photo', 'A photo must be a JPEG, PNG or WebP image.');
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal(413, 'too-large', `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(fitting('full'))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Upright JPEGs made from the pixels alone, so that no metadata survives. */
export async function developPhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const { data, info } = await decode(upload).catch((error: unknown) => {
    throw error instanceof Refusal
      ? error
      : invalid('bad-photo', 'That file is not a photo, or it is damaged.');
  });
  const encode = (size: PhotoSize): Promise<Buffer> =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(fitting(size))
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  const [full, thumbnail] = await Promise.all([encode('full'), encode('thumbnail')]);
  return { full, thumbnail };
}
