import palettes from './palettes.json';
import { useIsDark } from './scheme';

export type Palette = typeof palettes.light;

/** The current colours as hex, for props that take no class name. */
export function usePalette(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}
