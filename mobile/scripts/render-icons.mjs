// Redraws the images in assets/ and public/icons/: node mobile/scripts/render-icons.mjs
import { readFileSync } from 'node:fs';
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const { primary, primaryForeground } = JSON.parse(
  readFileSync(new URL('../lib/theme/palettes.json', import.meta.url), 'utf8'),
).light;

/** A map pin with a tick cut out of it, centred on a canvas of 100 units. */
const pin = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="tick">
      <rect width="100" height="100" fill="white"/>
      <path d="M39 44l8 8 15-16" fill="none" stroke="black" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="M50 18a26 26 0 0 1 26 26c0 16-15 30-23 37a4.5 4.5 0 0 1-6 0c-8-7-23-21-23-37a26 26 0 0 1 26-26z" fill="${primaryForeground}" mask="url(#tick)"/>
  </g>`;
const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${primary}"/>`;

const IMAGES = [
  { name: 'assets/icon', sizePx: 1024, shapes: tile(0) + pin(1) },
  { name: 'assets/adaptive-icon', sizePx: 1024, shapes: pin(0.68) },
  { name: 'assets/mark', sizePx: 384, shapes: tile(24) + pin(1) },
  { name: 'assets/favicon', sizePx: 64, shapes: tile(24) + pin(1.15) },
  ...[180, 192, 512].map((sizePx) => ({ name: `public/icons/${sizePx}`, sizePx, shapes: tile(0) + pin(1) })),
];

for (const { name, sizePx, shapes } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    // The mark is part of the web app's first load.
    .png({ palette: name === 'assets/mark' })
    .toFile(fileURLToPath(new URL(`../${name}.png`, import.meta.url)));
}
