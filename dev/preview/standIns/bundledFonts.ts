import type { BundledFonts } from '@/shared/platform/bundledFonts';

// Fetched at startup: a device has its fonts while offline, so the preview must too.
const responses = new Map(
  ['Inter-Regular', 'Inter-SemiBold', 'JetBrainsMono-Medium'].map(fontName => [
    fontName,
    fetch(`/fonts/${fontName}.ttf`).then(response => response.arrayBuffer()),
  ]),
);

export const bundledFonts: BundledFonts = {
  async readBytes(fontName) {
    const buffer = await responses.get(fontName);
    if (!buffer) {
      throw new Error(`The preview does not preload the font ${fontName}.`);
    }
    return new Uint8Array(buffer);
  },
};
