import palettes from './palettes.json';
import { PERSON_COLORS } from './person-colors';

const ACCENTS = ['primary', 'success', 'warning', 'destructive', 'info'];
const SURFACES = ['background', 'card', 'muted', ...ACCENTS.map((accent) => `${accent}Soft`)];
const TEXTS = ['foreground', 'mutedForeground', ...ACCENTS.map((accent) => `${accent}Text`)];

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it.each(TEXTS)('keeps %s at 4.5:1 on every surface', (text) => {
    expect(SURFACES.filter((surface) => contrast(palette[text], palette[surface]) < 4.5)).toEqual([]);
  });

  it.each(ACCENTS)('keeps text on a %s fill at 4.5:1', (accent) => {
    expect(contrast(palette[`${accent}Foreground`], palette[accent])).toBeGreaterThanOrEqual(4.5);
  });

  it("keeps initials at 4.5:1 on every person's colour", () => {
    expect(PERSON_COLORS.filter((color) => contrast(palette.foreground, palette[color]) < 4.5)).toEqual([]);
  });

  it('keeps the outline of a field at 3:1', () => {
    expect(contrast(palette.input, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
