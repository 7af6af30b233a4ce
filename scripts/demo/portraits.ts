import sharp from 'sharp';

interface Looks {
  ground: string;
  skin: string;
  shirt: string;
  hair: string;
  style: keyof typeof HAIRSTYLES;
}

/** What is drawn behind the head, and what over it. */
const HAIRSTYLES = {
  bun: [
    '<circle cx="50" cy="17" r="9"/>',
    '<path d="M30 46c-3-32 43-32 40 0-4-8-12-11-20-13-8 2-16 5-20 13z"/>',
  ],
  long: [
    '<path d="M26 44c0-34 48-34 48 0l3 34H23z"/>',
    '<path d="M30 46c-2-30 42-30 40 0-5-3-11-8-14-14-6 7-16 12-26 14z"/>',
  ],
  curls: [
    '<circle cx="50" cy="30" r="19"/><circle cx="34" cy="38" r="13"/><circle cx="66" cy="38" r="13"/>',
    '<path d="M31 42c0-26 38-26 38 0-8-11-30-11-38 0z"/>',
  ],
  beard: [
    '',
    '<path d="M31 44c-5-30 43-30 38 0l-5-10H36zM31 48c0 31 38 31 38 0-4 8-10 6-19 5-9 1-15 3-19-5z"/>',
  ],
};

/** By first name. The others keep their initials. */
const LOOKS: Record<string, Looks> = {
  Maya: { ground: '#fcd34d', skin: '#9a6240', shirt: '#0f766e', hair: '#23150f', style: 'curls' },
  Jonas: { ground: '#7dd3fc', skin: '#f2c4a2', shirt: '#1e293b', hair: '#a2592a', style: 'beard' },
  Priya: { ground: '#fda4af', skin: '#c68b5e', shirt: '#4338ca', hair: '#1b1420', style: 'long' },
  Zara: { ground: '#86efac', skin: '#e0a77c', shirt: '#be123c', hair: '#43291b', style: 'bun' },
};

export async function drawPortrait(firstName: string): Promise<Buffer | undefined> {
  const looks = LOOKS[firstName];
  if (!looks) return undefined;
  const { ground, skin, shirt, hair, style } = looks;
  const [behind, over] = HAIRSTYLES[style];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${ground}"/><g fill="${hair}">${behind}</g>
    <ellipse cx="50" cy="104" rx="36" ry="30" fill="${shirt}"/>
    <g fill="${skin}"><rect x="42" y="58" width="16" height="24" rx="8"/><ellipse cx="50" cy="47" rx="19" ry="22"/></g>
    <g fill="${hair}">${over}</g>
    <g fill="#1c1917"><circle cx="42.5" cy="47" r="2"/><circle cx="57.5" cy="47" r="2"/></g>
    <path d="M43.5 56.5h13a6.5 5.5 0 0 1-13 0z" fill="#fff"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
