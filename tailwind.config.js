const palette = require('./src/shared/ui/theme/palette.json');

module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: ['./src/**/*.{ts,tsx}', './dev/preview/**/*.tsx'],
  // Each weight is its own font file, so font-bold selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palette.light).map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    fontFamily: {
      normal: 'Inter-Regular',
      medium: 'Inter-Medium',
      semibold: 'Inter-SemiBold',
      bold: 'Inter-Bold',
    },
    // On devices NativeWind's preset extends mono with a system font, which only extend overrides.
    extend: { fontFamily: { mono: 'JetBrainsMono-Medium' } },
  },
};
