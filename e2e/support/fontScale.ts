import type { BrowserContext } from '@playwright/test';

const TEXT_SIZE_DECLARATION = /(font-size|line-height): ([\d.]+(?:rem|px))/g;

/**
 * Multiplies font sizes and line heights by fontScale, as the system setting does on a device.
 * react-native-web drops allowFontScaling, so the navigation tabs, which set it, are exempted here.
 */
export function applyFontScale(context: BrowserContext, fontScale: number) {
  return context.route('/styles.css', async route => {
    const styleSheet = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/css',
      body: `${styleSheet.replace(TEXT_SIZE_DECLARATION, '$1: calc($2 * var(--font-scale))')}
        :root { --font-scale: ${fontScale}; }
        [role='tab']:has(svg) { --font-scale: 1; }`,
    });
  });
}
