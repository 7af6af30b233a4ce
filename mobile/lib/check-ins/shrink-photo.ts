import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Picture } from './picture';

const TARGET_BYTES = 200_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

interface Encoding {
  longEdgePx: number;
  compress: number;
}

/** Most photos fit at the first. Grain from a dim gym takes more bytes, so it may need the next. */
const ENCODINGS: Encoding[] = [
  { longEdgePx: 1280, compress: 0.7 },
  { longEdgePx: 1024, compress: 0.55 },
  { longEdgePx: 800, compress: 0.45 },
  { longEdgePx: 640, compress: 0.35 },
];

async function encode(
  { uri, width, height }: Picture,
  { longEdgePx, compress }: Encoding,
): Promise<{ uri: string; bytes: number }> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longEdgePx) {
    context.resize(width > height ? { width: longEdgePx } : { height: longEdgePx });
  }
  const image = await context.renderAsync();
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    return { uri: saved.uri, bytes: (saved.base64?.length ?? 0) * BYTES_PER_BASE64_CHARACTER };
  } finally {
    image.release();
    context.release();
  }
}

/** The address of a temporary JPEG that is small enough for a gym's signal. */
export async function shrinkPhoto(picture: Picture): Promise<string> {
  let smallestUri = picture.uri;
  for (const encoding of ENCODINGS) {
    const { uri, bytes } = await encode(picture, encoding);
    smallestUri = uri;
    if (bytes <= TARGET_BYTES) break;
  }
  return smallestUri;
}
