import moreCyrillic from '@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import moreLatin from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import wordmark from '@fontsource/inter/files/inter-latin-800-italic.woff2';
import type { DefaultTheme } from 'expo-router';

/** A browser fetches a subset once it meets one of its characters. The system's fonts draw every other script. */
const SUBSETS = {
  'U+0-FF, U+2000-206F, U+20AC, U+2122, U+2212': latin,
  'U+100-2FF, U+1E00-1E9F': moreLatin,
  'U+370-3FF': greek,
  'U+400-45F, U+490-491': cyrillic,
  'U+460-48F, U+492-52F': moreCyrillic,
  'U+1EA0-1EF9': vietnamese,
};

function declare(url: string, descriptors: FontFaceDescriptors): void {
  document.fonts.add(new FontFace('Inter', `url("${url}")`, { display: 'swap', ...descriptors }));
}

for (const [unicodeRange, url] of Object.entries(SUBSETS)) declare(url, { unicodeRange, weight: '100 900' });
declare(wordmark, { style: 'italic', weight: '800' });

const fontFamily = 'Inter, system-ui, sans-serif';

export const NAVIGATOR_FONTS: typeof DefaultTheme.fonts = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  bold: { fontFamily, fontWeight: '600' },
  heavy: { fontFamily, fontWeight: '700' },
};

/** Text shows in the system's font until Inter arrives. */
export function useCanDrawText(): boolean {
  return true;
}
