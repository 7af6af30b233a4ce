import { availableParallelism } from 'node:os';
import { LIMITS } from '@fitness/core';
import sharp, { type Metadata, type ResizeOptions, type Sharp } from 'sharp';
import { Refusal, invalid } from '../refusal';
import { turns } from '../turns';
import type { PhotoSize } from './store';

const LONGEST_SIDE_PX: Record<PhotoSize, number> = { full: 1280, thumbnail: 360 };
const JPEG_QUALITY = 75;
/** How a JPEG, a PNG and a WebP begin. */
const ACCEPTED_SIGNATURES = /^(\xff\xd8|\x89PNG|RIFF.{4}WEBP)/s;
/** Well above what the app sends. */
const ORDINARY_PIXELS = 4_000_000;
/** Room for a phone's panorama. */
const MAX_SIDE_PX = 16_384;

type Developed = Record<PhotoSize, Buffer>;

/** A square is cut from the middle, so that the sides which a round frame hides are not kept. */
type Shape = 'whole' | 'square';

interface Inspected {
  image: Sharp;
  width: number;
  height: number;
}

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

const fitting = (size: PhotoSize): ResizeOptions => ({
  width: LONGEST_SIDE_PX[size],
  height: LONGEST_SIDE_PX[size],
  fit: 'inside',
  withoutEnlargement: true,
});

// Decoding shares Node's four worker threads with reading files, so these leave one free. An interlaced
// picture is decoded whole, which at the limit takes 300 MB, so large ones have a queue of their own.
const amongOrdinary = turns({ atOnce: availableParallelism() > 2 ? 2 : 1, maxWaiting: 1000 });
const amongLarge = turns({ atOnce: 1, maxWaiting: 500 });

function refuseDamaged(): never {
  throw invalid('bad-photo', 'That file is not a photo, or it is damaged.');
}

const tooLarge = (message: string): Refusal => new Refusal(413, 'too-large', message);

function refuseOversized({ width, height, isProgressive, depth, space }: Metadata): void {
  const [megapixels, limit] = [(width * height) / 1e6, LIMITS.photoPixels / 1e6];
  if (megapixels > limit) throw tooLarge(`A photo can be at most ${limit} megapixels.`);
  // No phone writes the next two kinds, and each needs far more memory for its pixels than a photo does.
  if (Math.max(width, height) > MAX_SIDE_PX)
    throw tooLarge(`A photo can be at most ${MAX_SIDE_PX.toLocaleString('en')} pixels wide or high.`);
  if (isProgressive && (depth !== 'uchar' || space === 'cmyk') && megapixels > limit / 4)
    throw tooLarge(`An interlaced photo in 16-bit or CMYK colour can be at most ${limit / 4} megapixels.`);
}

async function inspect(upload: Buffer): Promise<Inspected> {
  // Checked first, since sharp would parse the whole of an SVG just to name its format.
  if (!ACCEPTED_SIGNATURES.test(upload.toString('latin1', 0, 12)))
    throw invalid('bad-photo', 'A photo must be a JPEG, PNG or WebP image.');
  // Some phones write harmless oddities that count as warnings. A cut-off file is still an error.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(refuseDamaged);
  refuseOversized(metadata);
  return { image, width: metadata.width, height: metadata.height };
}

async function redraw({ image, width, height }: Inspected, shape: Shape): Promise<Developed> {
  const sidePx = Math.min(width, height, LONGEST_SIDE_PX.full);
  const { data, info } = await image
    .autoOrient()
    .resize(shape === 'square' ? { width: sidePx, height: sidePx, fit: 'cover' } : fitting('full'))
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
export async function developPhoto(read: () => Promise<Buffer>, shape: Shape = 'whole'): Promise<Developed> {
  const developed = await amongOrdinary('everyone', async () => {
    const photo = await inspect(await read());
    return photo.width * photo.height <= ORDINARY_PIXELS ? redraw(photo, shape) : null;
  });
  return developed ?? amongLarge('everyone', async () => redraw(await inspect(await read()), shape));
}
