import type { Controller } from '@/shared/database/schema/controllers';

/**
 * Returns the controllers that a scanned or typed code names: those with that label code, ignoring case,
 * or else the one whose device instance it spells in plain digits. Label codes need not be unique.
 */
export function findControllersByCode<
  Candidate extends Pick<Controller, 'labelCode' | 'deviceInstance'>,
>(controllers: readonly Candidate[], code: string): Candidate[] {
  const normalizedCode = code.trim().toLowerCase();
  if (normalizedCode === '') {
    return [];
  }
  const labelMatches = controllers.filter(
    ({ labelCode }) => labelCode?.toLowerCase() === normalizedCode,
  );
  if (labelMatches.length > 0 || !/^\d+$/.test(normalizedCode)) {
    return labelMatches;
  }
  return controllers.filter(({ deviceInstance }) => deviceInstance === Number(normalizedCode));
}
