import { type Color, rgb } from 'pdf-lib';

/** `hexColor` has the form #RRGGBB. */
export function parseHexColor(hexColor: string): Color {
  const readChannel = (index: number) => parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return rgb(readChannel(1), readChannel(3), readChannel(5));
}
