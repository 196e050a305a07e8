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
