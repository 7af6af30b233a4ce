import { availableParallelism } from 'node:os';
import { LIMITS } from '@fitness/core';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { Refusal, invalid } from '../refusal';
import { turns } from '../turns';
import type { PhotoSize } from './store';

const LONGEST_SIDE_PX: Record<PhotoSize, number> = { full: 1280, thumbnail: 360 };
const JPEG_QUALITY = 75;
/** How a JPEG, a PNG and a WebP begin. */
const ACCEPTED_SIGNATURES = /^(\xff\xd8|\x89PNG|RIFF.{4}WEBP)/s;
/** Well above what the app sends. */
const ORDINARY_PIXELS = 4_000_000;

type Developed = Record<PhotoSize, Buffer>;

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

const fitting = (size: PhotoSize): ResizeOptions => ({
  width: LONGEST_SIDE_PX[size],
  height: LONGEST_SIDE_PX[size],
  fit: 'inside',
  withoutEnlargement: true,
});

// Decoding shares Node's four worker threads with reading files, so these leave one free. An interlaced
// picture is decoded whole, which at the limit takes 400 MB, so large ones have a queue of their own.
const amongOrdinary = turns({ atOnce: availableParallelism() > 2 ? 2 : 1, maxWaiting: 1000 });
const amongLarge = turns({ atOnce: 1, maxWaiting: 500 });

function refuseDamaged(): never {
  throw invalid('bad-photo', 'That file is not a photo, or it is damaged.');
}

async function inspect(upload: Buffer): Promise<{ image: Sharp; pixels: number }> {
  // Checked first, since sharp would parse the whole of an SVG just to name its format.
  if (!ACCEPTED_SIGNATURES.test(upload.toString('latin1', 0, 12)))
    throw invalid('bad-photo', 'A photo must be a JPEG, PNG or WebP image.');
  // Some phones write harmless oddities that count as warnings. A cut-off file is still an error.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal(413, 'too-large', `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  return { image, pixels: width * height };
}

async function redraw({ image }: { image: Sharp }): Promise<Developed> {
  const { data, info } = await image
    .autoOrient()
    .resize(fitting('full'))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
  const encode = (size: PhotoSize): Promise<Buffer> =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(fitting(size))
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  return { full: await encode('full'), thumbnail: await encode('thumbnail') };
}

/** Upright JPEGs made from the pixels alone, so that no metadata survives. The file is read only in its turn. */
export async function developPhoto(read: () => Promise<Buffer>): Promise<Developed> {
  const developed = await amongOrdinary('everyone', async () => {
    const photo = await inspect(await read());
    return photo.pixels <= ORDINARY_PIXELS ? redraw(photo) : null;
  });
  return developed ?? amongLarge('everyone', () => read().then(inspect).then(redraw));
}
