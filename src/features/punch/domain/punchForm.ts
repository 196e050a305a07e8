/** The editable fields of a punch item. The limits equal those in server/punch/models.py. */
import { z } from 'zod';

import type { PunchItem } from '@/shared/database/schema/punch';
import { pickChangedFields } from '@/shared/domain/changedFields';
import { limitText, requiredText } from '@/shared/domain/formFields';
import { UserFacingError } from '@/shared/domain/UserFacingError';

export const MAX_TITLE_LENGTH = 140;
export const MAX_DESCRIPTION_LENGTH = 4000;
const MAX_TRADE_LENGTH = 64;
const MAX_COMMENT_LENGTH = 2000;

export const punchFieldsSchema = z.object({
  title: requiredText(MAX_TITLE_LENGTH, 'Enter a title.'),
  description: limitText(MAX_DESCRIPTION_LENGTH),
  priority: z.enum(['low', 'medium', 'high', 'critical']),
  trade: limitText(MAX_TRADE_LENGTH).nullable(),
  assigneeId: z.string().nullable(),
  dueDate: z.iso.date().nullable(),
  controllerId: z.string().nullable(),
  pointId: z.string().nullable(),
});

export const commentSchema = requiredText(MAX_COMMENT_LENGTH, 'Enter a comment.');

export type PunchFields = z.infer<typeof punchFieldsSchema>;

export const EMPTY_PUNCH_FIELDS: PunchFields = {
  title: '',
  description: '',
  priority: 'medium',
  trade: null,
  assigneeId: null,
  dueDate: null,
  controllerId: null,
  pointId: null,
};

export function getPunchFields(item: PunchItem): PunchFields {
  const { title, description, priority, trade, assigneeId, dueDate, controllerId, pointId } = item;
  return { title, description, priority, trade, assigneeId, dueDate, controllerId, pointId };
}

/**
 * Returns the fields of `current` that differ from `initial`, so that an edit leaves a teammate's
 * changes to other fields alone. `controllerId` and `pointId` change as a pair.
 */
export function getChangedFields(initial: PunchFields, current: PunchFields): Partial<PunchFields> {
  const fields = pickChangedFields(initial, current);
  const isLinkChanged = 'controllerId' in fields || 'pointId' in fields;
  return isLinkChanged
    ? { ...fields, controllerId: current.controllerId, pointId: current.pointId }
    : fields;
}

/** Returns the parsed input, or throws its first validation message as a UserFacingError. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0]?.message);
  }
  return result.data;
}
