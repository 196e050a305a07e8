/** The character sets of ASHRAE 135, clause 20.2.9. */
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ByteReader } from './bytes';

export const CHARACTER_SET = { utf8: 0, ucs4: 3, ucs2: 4, latin1: 5 } as const;

const UTF8_DECODER = new TextDecoder('utf-8');
const UTF16_DECODER = new TextDecoder('utf-16be');
/** Anything beyond ASCII, except the replacement character. */
const MULTIBYTE_CHARACTER = /[\u0080-\ufffc]/;
const MAX_CODE_POINT = 0x10ffff;

/** Returns null for an unsupported `characterSet`. The text never holds a lone surrogate. */
export function decodeText(characterSet: number, bytes: Uint8Array): string | null {
  switch (characterSet) {
    case CHARACTER_SET.utf8: {
      // Set 0 meant ASCII in older revisions, and devices of that time send Latin-1 under it.
      const text = UTF8_DECODER.decode(bytes);
      return MULTIBYTE_CHARACTER.test(text) ? text : decodeFixedWidthText(bytes, 1);
    }
    case CHARACTER_SET.latin1:
      return decodeFixedWidthText(bytes, 1);
    case CHARACTER_SET.ucs2:
      return UTF16_DECODER.decode(bytes);
    case CHARACTER_SET.ucs4:
      return decodeFixedWidthText(bytes, 4);
    default:
      return null;
  }
}

function decodeFixedWidthText(bytes: Uint8Array, characterWidth: number): string {
  const reader = new ByteReader(bytes);
  let text = '';
  while (reader.remainingCount >= characterWidth) {
    const codePoint = reader.readUnsigned(characterWidth);
    const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
    text += isSurrogate || codePoint > MAX_CODE_POINT ? '\uFFFD' : String.fromCodePoint(codePoint);
  }
  return text;
}
