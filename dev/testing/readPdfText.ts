import { execFileSync } from 'node:child_process';
import path from 'node:path';

export interface PdfText {
  /** Each page's text, with every run of whitespace as one space. */
  pages: string[];
  bookmarks: string[];
}

/** Runs PDF.js in its own process, because Jest cannot load that ES module. */
export function readPdfText(bytes: Uint8Array): PdfText {
  const script = path.join(__dirname, 'printPdfText.mjs');
  return JSON.parse(
    execFileSync(process.execPath, [script], { input: bytes, encoding: 'utf8', stdio: 'pipe' }),
  );
}
