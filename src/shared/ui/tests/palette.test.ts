import palette from '../theme/palette.json';

const SURFACES_BY_TEXT_COLOR = {
  foreground: ['background', 'card', 'muted', 'accent'],
  'muted-foreground': ['background', 'card', 'muted', 'accent'],
  primary: ['background', 'card'],
  'accent-foreground': ['accent', 'card'],
  success: ['card', 'success-muted'],
  warning: ['card', 'warning-muted'],
  destructive: ['card', 'destructive-muted'],
  'solid-foreground': ['primary-solid', 'success-solid', 'destructive-solid'],
};

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const cases = ['light', 'dark'].flatMap(scheme =>
  Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([text, surfaces]) =>
    surfaces.map(surface => [scheme, text, surface]),
  ),
);

it.each(cases)('gives %s %s text a contrast of 4.5 on %s', (scheme, text, surface) => {
  const luminances = [text, surface].map(name => calculateLuminance(palette[scheme][name]) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
