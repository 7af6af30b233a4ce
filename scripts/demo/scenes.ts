import type { Scene } from './cast';
import type { Chance } from './chance';

export const [WIDTH, HEIGHT] = [600, 800];

/** From the top of the sky to the nearest shadow. */
export type Palette = Record<'high' | 'low' | 'sun' | 'far' | 'mid' | 'near', string>;

// prettier-ignore
export const PALETTES: Palette[] = [
  { high: '#f0766b', low: '#ffd9a0', sun: '#fff6df', far: '#c96a7b', mid: '#7c4470', near: '#33244d' },
  { high: '#4f9fd8', low: '#d9f1f4', sun: '#fffbe6', far: '#7db8bd', mid: '#35807f', near: '#16414b' },
  { high: '#4b3f9e', low: '#f7a8b8', sun: '#ffe9d1', far: '#8d68b5', mid: '#54408f', near: '#221c4a' },
  { high: '#f2a541', low: '#fdecc2', sun: '#ffffff', far: '#c9925a', mid: '#7d6a3f', near: '#33381f' },
];

const HOLD_COLOURS = ['#ff6b6b', '#ffd166', '#06d6a0', '#4cc9f0', '#ffffff'];

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const faint = (opacity: number, shapes: string): string => `<g opacity="${opacity}">${shapes}</g>`;

function sky({ sun }: Palette, chance: Chance, sunY: number): string {
  const x = chance.between(150, 450);
  const disc = (radius: number): string => `<circle cx="${x}" cy="${sunY}" r="${radius}" fill="${sun}"/>`;
  return box(0, 0, WIDTH, HEIGHT, 'url(#sky)') + faint(0.15, disc(130)) + faint(0.25, disc(88)) + disc(54);
}

function ridge(chance: Chance, y: number, fill: string): string {
  const peaks = times(
    7,
    (index) => `${index * 100},${y - chance.between(0, 35) - (index % 2) * chance.between(10, 70)} `,
  );
  return `<polygon points="0,${HEIGHT} ${peaks}${WIDTH},${HEIGHT}" fill="${fill}"/>`;
}

function pine(x: number, y: number, fill: string): string {
  return times(
    3,
    (tier) => `<path d="M${x} ${y - 70 - tier * 34}l${40 - tier * 8} 70h${tier * 16 - 80}z" fill="${fill}"/>`,
  );
}

function trail(palette: Palette, chance: Chance): string {
  const { far, mid, near, low } = palette;
  return [
    sky(palette, chance, 290),
    ridge(chance, 410, far),
    ridge(chance, 490, mid),
    `<path d="M0 540Q300 470 600 550V800H0z" fill="${near}"/>`,
    `<path d="M300 507C390 560 180 610 150 800H400C290 630 440 560 312 507z" fill="${low}" opacity=".85"/>`,
    [45, 120, 490, 560].map((x) => pine(x + chance.between(-15, 15), 550, near)).join(''),
  ].join('');
}

function pool(palette: Palette, chance: Chance): string {
  const ripple = (): string =>
    box(chance.between(0, 560), chance.between(420, 790), chance.between(30, 90), 4, '#fff', 2);
  const rope = (lane: number): string =>
    `<path d="M${105 + lane * 130} 400L${-270 + lane * 380} 800" stroke="${lane % 2 ? '#fff' : '#ff6b6b'}" stroke-width="11" stroke-linecap="round" stroke-dasharray="5 15"/>`;
  const flag = (index: number): string =>
    `<path d="M${index * 60 + 8} 215h44l-22 44z" fill="${index % 2 ? '#fff' : palette.mid}"/>`;
  return [
    sky(palette, chance, 300),
    ridge(chance, 385, palette.far),
    box(0, 380, WIDTH, 16, '#f6efe4'),
    box(0, 396, WIDTH, 404, 'url(#water)'),
    faint(0.3, times(26, ripple)),
    times(4, rope),
    box(0, 213, WIDTH, 3, '#fff'),
    times(10, flag),
  ].join('');
}

function weights(palette: Palette, chance: Chance): string {
  const { far, mid, near } = palette;
  const plate = chance.pick(['#ef476f', '#ffd166', '#06d6a0']);
  const loaded =
    box(112, 385, 34, 190, plate, 10) + box(80, 405, 28, 150, '#f4f1ea', 9) + box(58, 440, 18, 80, plate, 6);
  const mirrored = (shapes: string): string =>
    `${shapes}<g transform="translate(${WIDTH}) scale(-1 1)">${shapes}</g>`;
  const tower = (index: number): string => box(60 + index * 48, chance.between(300, 380), 44, 140, far);
  return [
    sky(palette, chance, 250),
    times(10, tower),
    `<path d="M0 0H600V800H0zM70 420V250a230 170 0 0 1 460 0V420z" fill-rule="evenodd" fill="${mid}"/>`,
    mirrored(box(219, 60, 7, 370, mid)) + box(60, 246, 480, 7, mid),
    box(0, 575, WIDTH, 225, near),
    faint(0.12, `<path d="M130 575H470L600 800H0z" fill="${palette.sun}"/>`),
    box(28, 473, 544, 14, '#dfe3ea', 7),
    mirrored(loaded + box(150, 462, 12, 36, '#aab1bd', 3)),
  ].join('');
}

function wall({ high, far, mid, near }: Palette, chance: Chance): string {
  const hold = (index: number): string => {
    const x = 60 + (index % 5) * 120 + chance.between(-36, 36);
    const y = 70 + Math.floor(index / 5) * 112 + chance.between(-32, 32);
    const shape = `d="M-20 2Q-18-16 2-15T22 4Q16 17-2 15T-20 2" transform="rotate(${chance.between(0, 180)}) scale(${chance.between(8, 15) / 10})"`;
    return `<g transform="translate(${x} ${y})"><g transform="translate(3 6)" opacity=".3"><path ${shape} fill="${near}"/></g><path ${shape} fill="${chance.pick(HOLD_COLOURS)}"/><circle r="3" fill="${near}"/></g>`;
  };
  const fold = chance.between(260, 420);
  return [
    box(0, 0, WIDTH, HEIGHT, high),
    `<path d="M0 0H170L${fold} 380L110 800H0z" fill="${far}"/>`,
    `<path d="M600 120L${fold} 380L110 800H600z" fill="${mid}"/>`,
    times(30, hold),
    box(0, 720, WIDTH, 80, near),
  ].join('');
}

/** Each returns SVG shapes. The middle of each stands alone, because cards crop a photo. */
export const SCENES: Record<Scene, (palette: Palette, chance: Chance) => string> = {
  weights,
  trail,
  pool,
  wall,
};
