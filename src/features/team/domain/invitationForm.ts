import { z } from 'zod';

/** `memberEmails` are lowercase, as the server stores them. */
export function createInvitationSchema(memberEmails: string[]) {
  return z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .max(254, 'This address is too long.')
      .pipe(z.email('Enter an email address, like ana@example.com.'))
      .refine(email => !memberEmails.includes(email), 'This person is already on the team.'),
    role: z.enum(['technician', 'lead', 'manager']),
  });
}

export type InvitationValues = z.output<ReturnType<typeof createInvitationSchema>>;
