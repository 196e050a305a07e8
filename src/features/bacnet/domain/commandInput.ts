import { parseNumber } from '@/shared/domain/numbers';

import { getValueError } from './commands';
import type { ValueFormat } from './readings';

/** Such as "1,200", which is 1200 to some users and 1.2 to others. */
const AMBIGUOUS_NUMBER_PATTERN = /^\s*[+-]?[1-9]\d{0,2},\d{3}\s*$/;

/** Returns the number in text, and why it cannot be commanded, if so. */
export function parseCommandInput(
  text: string,
  format: ValueFormat,
): { value: number; valueError: string | null } {
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    return {
      value: NaN,
      valueError: `Enter ${text.replace(',', '')} or ${text.replace(',', '.')}.`,
    };
  }
  const value = parseNumber(text) ?? NaN;
  return { value, valueError: getValueError(value, format) };
}
