import sharp from 'sharp';
import type { Scene } from './cast';
import type { Chance } from './chance';
import { HEIGHT, PALETTES, SCENES, WIDTH } from './scenes';

// The letters are strokes, because a machine may have no fonts.
const DEMO_LABEL = `<g transform="translate(${WIDTH / 2 - 52} 588)">
  <rect width="104" height="34" rx="17" fill="#000" opacity=".5"/>
  <path d="M18 10v14h4a7 7 0 0 0 0-14zM46 10h-9v14h9M37 17h8M53 24V10l6 9 6-9v14M79 10a7 7 0 1 0 .01 0"
    fill="none" stroke="#fff" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/></g>`;

const gradient = (id: string, top: string, bottom: string): string =>
  `<linearGradient id="${id}" x2="0" y2=".6"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;

/** One picture of a training place in each light, labelled as a demo. */
export function drawPhotos(scene: Scene, chance: Chance): Promise<Buffer[]> {
  return Promise.all(
    PALETTES.map((palette) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
        ${gradient('sky', palette.high, palette.low)}${gradient('water', '#5fd4e0', '#1478b5')}
        ${SCENES[scene](palette, chance)}${DEMO_LABEL}</svg>`;
      return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
    }),
  );
}
