import sharp from 'sharp';

/** A plain JPEG. */
export function makePhoto({ width = 48, height = 64, colour = '#7c3aed' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}
