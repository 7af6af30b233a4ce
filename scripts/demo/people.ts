import type { Looks } from './cast';

// Everything here is SVG, drawn around the middle of the face.

const INK = '#2a1a1f';

const shape = (path: string, fill: string, opacity = 1): string =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;

const line = (path: string, colour: string, width: number, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

const disc = (x: number, y: number, radius: number, fill: string, opacity = 1): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

const bothSides = (shapes: string): string => `${shapes}<g transform="scale(-1 1)">${shapes}</g>`;

const PARTED = 'M-80 4C-96-70-50-106 0-106S96-70 80 4C72-26 50-40 22-64C-2-40-62-36-80 4z';
const CROPPED = 'M-78-4C-92-62-66-98-24-104C10-126 72-112 70-76C88-58 84-28 78-4L64-48C26-40-26-48-56-58z';

function curls(colour: string, reach: number, radius: number): string {
  return Array.from({ length: 9 }, (_, index) => {
    const angle = (Math.PI * index) / 8;
    return disc(reach * Math.cos(angle), -22 - 0.82 * reach * Math.sin(angle), radius, colour);
  }).join('');
}

const HAIR: Record<Looks['hairstyle'], (colour: string) => [behind: string, inFront: string]> = {
  short: (colour) => ['', shape(CROPPED, colour)],
  bearded: (colour) => [
    '',
    shape(CROPPED, colour) +
      shape('M-77 0C-80 70-46 110 0 110S80 70 77 0C68 44 52 40 34 32Q0 20-34 32C-52 40-68 44-77 0z', colour),
  ],
  curly: (colour) => [curls(colour, 88, 40), curls(colour, 74, 24)],
  bun: (colour) => [disc(0, -122, 40, colour), shape(PARTED, colour)],
  bob: (colour) => [
    shape('M-88-30C-112 40-110 96-74 104H74C110 96 112 40 88-30z', colour),
    shape(PARTED, colour),
  ],
  ponytail: (colour) => [
    shape('M-40-90C-110-150-168-80-140 0C-130 36-140 60-154 78C-92 70-84 10-84-40z', colour),
    shape(PARTED, colour),
  ],
};

/** The arm that is not holding the phone. */
const POSES: ((skin: string) => string)[] = [
  // A flex.
  (skin) =>
    line('M112 176L226 178', skin, 68) +
    disc(164, 156, 42, skin) +
    line('M234 180L222 70', skin, 52) +
    disc(208, 48, 37, skin) +
    line('M186 34l14 6M182 52l14 4', INK, 4, 0.25),
  // A bottle.
  (skin) =>
    line('M112 180L190 270', skin, 66) +
    line('M194 272L208 140', skin, 52) +
    line('M206-8v20', INK, 24) +
    line('M206 38V146', '#f4f1ea', 56) +
    line('M190 54h32', '#4cc9f0', 14) +
    line('M226 100H194M230 120H190M228 140H194', skin, 22),
  // A wave.
  (skin) =>
    line('M112 180L196 232', skin, 66) +
    line('M200 232L214 110', skin, 50) +
    disc(216, 84, 35, skin) +
    line('M196 96L164 70M198 66L184 18M213 60L209 6M228 62L235 12M240 74L258 34', skin, 17),
];

// The letters are strokes, because a machine may have no fonts.
const DEMO_PRINT = `<g transform="translate(-83 192) scale(1.6)">${line('M18 10v14h4a7 7 0 0 0 0-14zM46 10h-9v14h9M37 17h8M53 24V10l6 9 6-9v14M79 10a7 7 0 1 0 .01 0', '#fff', 2.8)}</g>`;

function features(isLaughing: boolean): string {
  const eye = isLaughing
    ? line('M19-2Q30-16 41-2', INK, 6)
    : disc(30, -6, 8.5, INK) + disc(32, -9, 2.6, '#fff');
  return [
    bothSides(eye + line('M18-28Q31-35 45-27', INK, 5, 0.75) + disc(50, 18, 13, '#ff5d6c', 0.22)),
    line('M-8 19Q0 25 8 19', INK, 4, 0.35),
    shape('M-30 40Q0 46 30 40C26 78-26 78-30 40z', '#6d1f2c'),
    shape('M-27 42Q0 48 27 42L23 53Q0 59-23 53z', '#fff'),
  ].join('');
}

/** Someone taking a selfie, in a shirt that says DEMO. Each `take` has another pose. */
export function drawPerson({ skin, hair, hairstyle, shirt }: Looks, take: number): string {
  const [behind, inFront] = HAIR[hairstyle](hair);
  return [
    behind,
    line('M-114 182L-214 440', skin, 84),
    POSES[take % POSES.length]?.(skin),
    shape(
      'M-40 116C-90 124-140 128-166 190L-176 220L-118 250L-124 480H124L112 232L146 206C150 140 96 124 40 116z',
      shirt,
    ),
    line('M0 70V122', skin, 68),
    shape('M-34 70H34V96Q0 122-34 96z', INK, 0.16),
    bothSides(disc(77, 8, 15, skin)),
    `<ellipse rx="77" ry="92" fill="${skin}"/>`,
    inFront,
    features(take % 2 === 1),
    DEMO_PRINT,
  ].join('');
}
