import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { makePhoto } from '../../testing/photos';
import { developPhoto } from './develop';

const developed = async (upload) => sharp((await developPhoto(async () => upload)).full);

// How a camera stores the upright picture "ab/cd/ef" under each EXIF orientation, from 1 to 8.
const STORED_AS = [
  'ab/cd/ef',
  'ba/dc/fe',
  'fe/dc/ba',
  'ef/cd/ab',
  'ace/bdf',
  'bdf/ace',
  'fdb/eca',
  'eca/fdb',
];
const CELLS = 'abcdef';
const SHADE_STEP = 50;
const CELL_PX = 32;

test('all eight EXIF orientations come back upright', async () => {
  for (const [index, picture] of STORED_AS.entries()) {
    const rows = picture.split('/');
    const raw = { width: rows[0].length, height: rows.length, channels: 1 };
    const shades = Buffer.from([...rows.join('')].map((cell) => CELLS.indexOf(cell) * SHADE_STEP));
    const upload = await sharp(shades, { raw })
      .resize({ width: raw.width * CELL_PX, kernel: 'nearest' })
      .withMetadata({ orientation: index + 1 })
      .jpeg()
      .toBuffer();

    const { data, info } = await (
      await developed(upload)
    )
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const cellAt = (row, column) =>
      CELLS[Math.round(data[((row + 0.5) * info.width + column + 0.5) * CELL_PX] / SHADE_STEP)];
    expect([info.width, info.height]).toEqual([2 * CELL_PX, 3 * CELL_PX]);
    expect([0, 1, 2].map((row) => cellAt(row, 0) + cellAt(row, 1)).join('/'), picture).toBe('ab/cd/ef');
  }
});

test("a phone's 50 MP size is accepted, and holds up no ordinary photo", async () => {
  const [large, ordinary] = [await makePhoto({ width: 8160, height: 6144 }), await makePhoto()];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  // The first read is for its size, and the second in its turn among the large ones.
  const reads = [1, 2, 3].map(() => vi.fn().mockResolvedValueOnce(large).mockReturnValue(released));
  const waiting = reads.map(developPhoto);
  await expect.poll(() => reads.flatMap(({ mock }) => mock.calls)).toHaveLength(4);

  await developPhoto(async () => ordinary);
  expect(reads.flatMap(({ mock }) => mock.calls)).toHaveLength(4);
  release(large);
  for (const { full } of await Promise.all(waiting))
    expect(await sharp(full).metadata()).toMatchObject({ width: 1280, height: 964 });
});

test('other formats and colour spaces are accepted', async () => {
  const grey = await makePhoto({ colour: '#808080' });
  for (const upload of await Promise.all([
    sharp(grey).ensureAlpha().png().toBuffer(),
    sharp(grey).toColourspace('rgb16').png().toBuffer(),
    sharp(grey).webp().toBuffer(),
    sharp(grey).toColourspace('b-w').jpeg({ progressive: true }).toBuffer(),
    sharp(grey).toColourspace('cmyk').jpeg().toBuffer(),
  ])) {
    const [red] = await (await developed(upload)).raw().toBuffer();
    expect(Math.abs(red - 0x80)).toBeLessThan(16);
  }
});
