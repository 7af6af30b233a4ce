const palettes = require('./lib/theme/palettes.json');

const kebabCase = (token) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const rgbChannels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const cssVariables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--${kebabCase(token)}`, rgbChannels(hex)]),
  );

const colors = Object.fromEntries(
  Object.keys(palettes.light)
    .map(kebabCase)
    .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  // Phones load each weight as its own family, so the weight classes below pick a font file instead.
  corePlugins: { fontWeight: false },
  theme: { extend: { colors, maxWidth: { phone: '480px' } } },
  plugins: [
    ({ addBase, addUtilities }) => {
      addBase({
        ':root': cssVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(palettes.dark) },
      });
      addUtilities({
        '.font-normal': { fontFamily: 'Inter_400Regular' },
        '.font-medium': { fontFamily: 'Inter_500Medium' },
        '.font-semibold': { fontFamily: 'Inter_600SemiBold' },
        '.font-bold': { fontFamily: 'Inter_700Bold' },
        '.font-wordmark': { fontFamily: 'Inter_800ExtraBold_Italic' },
      });
    },
  ],
};
