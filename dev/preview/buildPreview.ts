import { mkdir } from 'node:fs/promises';

import { runCommand } from '../scripts/processes';

export const PREVIEW_OUTPUT_DIRECTORY = 'build/preview';

/** Writes the preview's bundle and style sheet. Metro's cache makes a rebuild take seconds. */
export async function buildPreview(): Promise<void> {
  await mkdir(PREVIEW_OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([
    runCommand(
      `npx tailwindcss --input global.css --output ${PREVIEW_OUTPUT_DIRECTORY}/styles.css`,
    ),
    runCommand(
      `npx metro build dev/preview/index.tsx --config dev/preview/metro.config.js --platform web --minify false --out ${PREVIEW_OUTPUT_DIRECTORY}/bundle.js`,
    ),
  ]);
}
