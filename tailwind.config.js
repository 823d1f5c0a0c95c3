const { fonts, palettes } = require('./theme.config');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its siblings choose a font file instead.
  corePlugins: { fontWeight: false },
  future: { hoverOnlyWhenSupported: process.env.NATIVEWIND_OS === 'web' },
  theme: {
    fontFamily: fonts,
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
    },
  },
};
