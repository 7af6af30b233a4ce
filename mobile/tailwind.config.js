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

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
/** Phones load each weight as its own family, and browsers one variable font. See lib/theme/fonts. */
const font = (phoneFamily, fontWeight, fontStyle = 'normal') =>
  isWeb ? { fontFamily: 'Inter, system-ui, sans-serif', fontWeight, fontStyle } : { fontFamily: phoneFamily };

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  corePlugins: { fontWeight: false },
  theme: { extend: { colors, maxWidth: { phone: '480px' } } },
  plugins: [
    ({ addBase, addUtilities }) => {
      addBase({
        ':root': cssVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(palettes.dark) },
      });
      addUtilities({
        '.font-normal': font('Inter_400Regular', '400'),
        '.font-medium': font('Inter_500Medium', '500'),
        '.font-semibold': font('Inter_600SemiBold', '600'),
        '.font-bold': font('Inter_700Bold', '700'),
        '.font-wordmark': font('Inter_800ExtraBold_Italic', '800', 'italic'),
      });
    },
  ],
};
