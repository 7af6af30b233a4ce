import sharp from 'sharp';
import type { Habits } from './cast';
import { type Chance, inTurn } from './chance';
import { drawPerson } from './people';
import { HEIGHT, PALETTES, SCENES, WIDTH } from './scenes';

const PROFILE_SIDE = 320;
/** Fills a phone's screen. Older photos are drawn smaller, since storing them is the slow part of making a demo. */
const SHARP_SCALE = 1.6;

const gradient = (id: string, top: string, bottom: string): string =>
  `<linearGradient id="${id}" x2="0" y2=".6"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;

function render(shapes: string, width: number, height: number, scale = 1): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * scale}" height="${height * scale}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** A selfie at their training place. Each `take` has another light and pose. */
export function drawPhoto(
  { scene, looks }: Habits,
  chance: Chance,
  take: number,
  scale = SHARP_SCALE,
): Promise<Buffer> {
  const palette = inTurn(PALETTES, take);
  const stance = `translate(${chance.between(215, 265)} 430) rotate(${chance.between(-6, 4)}) scale(.95)`;
  const shapes = `${gradient('sky', palette.high, palette.low)}${gradient('water', '#5fd4e0', '#1478b5')}
    ${SCENES[scene](palette, chance)}<g transform="${stance}">${drawPerson(looks, take)}</g>`;
  return render(shapes, WIDTH, HEIGHT, scale);
}

/** One small photo in each light. */
export function drawAlbum(habits: Habits, chance: Chance): Promise<Buffer[]> {
  return Promise.all(PALETTES.map((_, take) => drawPhoto(habits, chance, take, 1)));
}

export function drawProfilePhoto({ looks }: Habits, take: number): Promise<Buffer> {
  const shapes = `<rect width="100%" height="100%" fill="${inTurn(PALETTES, take).low}"/>
    <g transform="translate(160 165) scale(1.05)">${drawPerson(looks, 4)}</g>`;
  return render(shapes, PROFILE_SIDE, PROFILE_SIDE);
}
