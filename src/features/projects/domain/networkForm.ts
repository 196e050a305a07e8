import { z } from 'zod';

const MAX_PORT = 65535;

function isPort(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT;
}

function isBbmdAddress(text: string): boolean {
  const [host, ...ports] = text.split(':');
  return z.ipv4().safeParse(host).success && ports.length <= 1 && ports.every(isPort);
}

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
      text => text === '' || isBbmdAddress(text),
      'Enter an address like 10.0.4.2 or 10.0.4.2:47808.',
    )
    .transform(text => text || null),
});
