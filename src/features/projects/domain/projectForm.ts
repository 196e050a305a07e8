import { z } from 'zod';

export const projectFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a project name.').max(120, 'Use at most 120 characters.'),
  siteName: z.string().trim().max(120, 'Use at most 120 characters.'),
});

export type ProjectFormValues = z.infer<typeof projectFormSchema>;
