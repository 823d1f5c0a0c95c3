const { fonts, palettes } = require('./theme.config');

const forBrowser = process.env.NATIVEWIND_OS === 'web';

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings choose a font file instead.
  corePlugins: { fontWeight: false },
  future: { hoverOnlyWhenSupported: forBrowser },
  // Otherwise every element declares fifty variables, which slows each restyling.
  experimental: { optimizeUniversalDefaults: forBrowser },
  theme: {
    fontFamily: Object.fromEntries(
      Object.entries(fonts).map(([name, font]) => [name, forBrowser ? [font, 'system-ui', 'sans-serif'] : font]),
    ),
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
    },
  },
};
