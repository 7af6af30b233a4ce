import { useWindowDimensions } from 'react-native';

/** How far text in a bar or a narrow column follows the system's text size. */
export const TIGHT_TEXT_SCALE = 1.3;

/** True when the system's text is so large that things side by side should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > TIGHT_TEXT_SCALE;
}
