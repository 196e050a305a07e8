import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { UserFacingError } from '@/shared/domain/UserFacingError';

import type { SourceFile } from './table';

/** Decodes UTF-8, or UTF-16 with a byte order mark. Any other content is refused, never guessed. */
export function decodeText({ name, bytes }: SourceFile): string {
  const text = legacyHookDecode(bytes);
  // The decoder writes U+FFFD for each invalid sequence, and text files contain no NUL.
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new UserFacingError(
      `${name} is not UTF-8 text, so its names can't be read correctly. Open it in a spreadsheet and save it as “CSV UTF-8” or as an Excel workbook (.xlsx).`,
    );
  }
  return text;
}
