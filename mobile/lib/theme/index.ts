export { usePalette, type Palette } from './palette';
export { SOFT_SURFACE, TONE_COLOR, type SurfaceTone, type Tone } from './tones';
