import { z } from 'zod';

import { isIpAddress, isPort, MAX_PORT } from '@/shared/domain/formFields';

export const networkFormSchema = z.object({
  bacnetPort: z
    .string()
    .trim()
    .refine(isPort, `Enter a port from 1 to ${MAX_PORT}.`)
    .transform(Number),
  bbmdAddress: z
    .string()
    .trim()
    .refine(
      text => text === '' || isIpAddress(text),
      'Enter an address like 10.0.4.2 or 10.0.4.2:47808.',
    )
    .transform(text => text || null),
});
