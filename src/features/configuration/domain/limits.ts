import { formatNumber } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';

/** Each limit applies to the sum over all files of one import. */
export const MAX_MEGABYTES = 50;
export const MAX_ROW_COUNT = 250_000;

const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;

export function requireByteCountWithinLimit(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new UserFacingError(
      `This import is larger than ${MAX_MEGABYTES} MB (a workbook counts at its unpacked size). Split it into smaller files.`,
    );
  }
}

export function requireRowCountWithinLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UserFacingError(
      `This import has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller imports.`,
    );
  }
}
