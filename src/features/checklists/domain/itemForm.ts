import { z } from 'zod';

import type { ChecklistItemTemplate } from '@/shared/database/schema/checklists';
import { optionalText, requiredText } from '@/shared/domain/formFields';
import { parseNumber } from '@/shared/domain/numbers';

import type { ItemType } from './answers';

export const MAX_ITEMS_PER_TEMPLATE = 100;

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  check: 'Checkbox',
  text: 'Text',
  number: 'Number',
  photo: 'Photo',
};

export const itemFormSchema = z
  .object({
    label: requiredText(200, 'Say what to check.'),
    type: z.enum(['check', 'text', 'number', 'photo']),
    isRequired: z.boolean(),
    instructions: optionalText(2000),
    unit: optionalText(32),
    minValue: z.string().trim(),
    maxValue: z.string().trim(),
    page: z.object({ documentId: z.string(), documentPage: z.number() }).nullable(),
  })
  .superRefine((values, context) => {
    if (values.type !== 'number') {
      return;
    }
    for (const name of ['minValue', 'maxValue'] as const) {
      if (values[name] !== '' && parseNumber(values[name]) === null) {
        context.addIssue({ code: 'custom', path: [name], message: 'Enter a number.' });
      }
    }
    if ((parseNumber(values.minValue) ?? -Infinity) > (parseNumber(values.maxValue) ?? Infinity)) {
      context.addIssue({
        code: 'custom',
        path: ['maxValue'],
        message: "This can't be below the minimum.",
      });
    }
  })
  .transform(({ page, unit, minValue, maxValue, ...values }) => ({
    ...values,
    unit: values.type === 'number' ? unit : null,
    minValue: values.type === 'number' ? parseNumber(minValue) : null,
    maxValue: values.type === 'number' ? parseNumber(maxValue) : null,
    documentId: page?.documentId ?? null,
    documentPage: page?.documentPage ?? null,
  }));

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFields = z.output<typeof itemFormSchema>;

export function getItemFormValues(item: ChecklistItemTemplate | null): ItemFormValues {
  return {
    label: item?.label ?? '',
    type: item?.type ?? 'check',
    isRequired: item?.isRequired ?? true,
    instructions: item?.instructions ?? '',
    unit: item?.unit ?? '',
    minValue: String(item?.minValue ?? ''),
    maxValue: String(item?.maxValue ?? ''),
    page: item?.documentId
      ? { documentId: item.documentId, documentPage: item.documentPage ?? 1 }
      : null,
  };
}
