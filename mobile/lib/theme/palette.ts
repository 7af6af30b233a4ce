import { useColorScheme } from 'react-native';
import palettes from './palettes.json';

export type Palette = typeof palettes.light;

/** The current colours as hex, for props that take no class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
