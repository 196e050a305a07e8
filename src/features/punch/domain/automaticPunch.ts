/** Rules that the server also runs. contract/ holds the shared cases. */
import { v5 as uuidV5 } from 'uuid';

import type { CheckStatus } from '@/shared/database/schema/points';

export function getAutomaticPunchAction(
  checkStatus: CheckStatus,
  hasOpenAutomaticItem: boolean,
): 'create' | 'resolve' | 'none' {
  if (checkStatus === 'fail' && !hasOpenAutomaticItem) {
    return 'create';
  }
  return checkStatus === 'pass' && hasOpenAutomaticItem ? 'resolve' : 'none';
}

/** Two devices that fail the same point or response from the same state derive the same ID. */
export function deriveAutomaticPunchId(subjectId: string, baseOperationId: string | null): string {
  return uuidV5(`punch:${baseOperationId ?? 'initial'}`, subjectId);
}

export function deriveStatusChangeId(punchItemId: string, operationId: string): string {
  return uuidV5(`status:${operationId}`, punchItemId);
}
