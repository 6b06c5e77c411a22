const { colors, fonts } = require('./components/theme.json');

module.exports = {
  content: ['./app/**/*.jsx', './components/**/*.jsx'],
  // Typography puts these together from its `tone`.
  safelist: Object.keys(colors).map((name) => `text-${name}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font of its own, so `font-bold` must not also thicken it.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    fontFamily: fonts,
    fontSize: {
      xs: ['0.875rem', '1.25rem'],
      sm: ['1rem', '1.375rem'],
      base: ['1.125rem', '1.5rem'],
      lg: ['1.25rem', '1.75rem'],
      xl: ['1.375rem', '1.875rem'],
      figure: ['1.875rem', '2.375rem'],
      reading: ['2.75rem', '3.25rem'],
    },
  },
};
