/** Zod schemas for text inputs, which give a string even for numbers and for empty fields. */
import { z } from 'zod';

export function limitText(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function requiredText(maxLength: number, message: string) {
  return limitText(maxLength).min(1, message);
}

/** An empty field becomes null. */
export function optionalText(maxLength: number) {
  return limitText(maxLength).transform(text => text || null);
}

function isIntegerText(text: string, maxValue: number): boolean {
  return /^\d+$/.test(text) && Number(text) <= maxValue;
}

function describeIntegerRange(maxValue: number): string {
  return `Enter a whole number from 0 to ${maxValue}.`;
}

export function requiredInteger(maxValue: number) {
  return z
    .string()
    .trim()
    .refine(text => isIntegerText(text, maxValue), describeIntegerRange(maxValue))
    .transform(Number);
}

/** An empty field becomes null. */
export function optionalInteger(maxValue: number) {
  return z
    .string()
    .trim()
    .refine(text => text === '' || isIntegerText(text, maxValue), describeIntegerRange(maxValue))
    .transform(text => (text === '' ? null : Number(text)));
}

export const MAX_PORT = 65535;

export function isPort(text: string): boolean {
  return isIntegerText(text, MAX_PORT) && Number(text) >= 1;
}

/** Accepts "IPv4" or "IPv4:port". */
export function isIpAddress(text: string): boolean {
  const [host, ...ports] = text.split(':');
  return z.ipv4().safeParse(host).success && ports.length <= 1 && ports.every(isPort);
}
