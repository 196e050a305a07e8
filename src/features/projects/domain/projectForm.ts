import { z } from 'zod';

import { limitText, requiredText } from '@/shared/domain/formFields';

const MAX_NAME_LENGTH = 120;

export const projectFormSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH, 'Enter a project name.'),
  siteName: limitText(MAX_NAME_LENGTH),
});

export type ProjectFormValues = z.infer<typeof projectFormSchema>;
