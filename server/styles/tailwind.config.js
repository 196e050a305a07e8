const fs = require('node:fs');
const plugin = require('tailwindcss/plugin');

const palette = require('../../src/shared/ui/theme/palette.json');

function mapTokens(colors, createEntry) {
  return Object.fromEntries(Object.entries(colors).map(([name, hex]) => createEntry(name, hex)));
}

function createColorVariables(colors) {
  return mapTokens(colors, (name, hex) => [`--${name}`, [...Buffer.from(hex.slice(1), 'hex')].join(' ')]);
}

const colorSchemePlugin = plugin(({ addBase }) => {
  addBase({
    ':root': { colorScheme: 'light dark', ...createColorVariables(palette.light) },
    '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palette.dark) },
  });
});

/** Makes `icon-[NAME]` draw the Lucide icon NAME in the current text color. */
const iconPlugin = plugin(({ matchComponents }) => {
  matchComponents({
    icon: name => {
      const svg = fs.readFileSync(require.resolve(`lucide-static/icons/${name}.svg`), 'utf8');
      const uri = `data:image/svg+xml,${encodeURIComponent(svg.replace(/\s+/g, ' '))}`;
      return { mask: `url("${uri}") center / contain no-repeat` };
    },
  });
});

module.exports = {
  content: {
    relative: true,
    files: ['../templates/**/*.html', '../*/templates/**/*.html', '../portal/**/*.py', '!../portal/tests/**'],
  },
  theme: {
    colors: {
      transparent: 'transparent',
      current: 'currentColor',
      ...mapTokens(palette.light, name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    fontFamily: {
      sans: ['Inter', 'system-ui', 'sans-serif'],
      mono: ['JetBrains Mono', 'ui-monospace', 'monospace'],
    },
    extend: { borderColor: { DEFAULT: 'rgb(var(--border))' } },
  },
  plugins: [colorSchemePlugin, iconPlugin],
};
