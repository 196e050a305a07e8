import { normalizeDecimalComma } from './cellValues';
import { parseUnits } from './parseUnits';

/** Returns the members of `fields` that are defined and differ from `existing`. */
export function findChanges<Fields extends object>(
  fields: Fields,
  existing?: Record<keyof Fields, unknown>,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (
      existing &&
      fields[name] !== undefined &&
      !isSameValue(name, existing[name], fields[name])
    ) {
      changes[name] = fields[name];
    }
  }
  return changes;
}

/** A value typed in the app, such as "degF" or "21,5", equals the form in which it is imported. */
function isSameValue(fieldName: string, existingValue: unknown, value: unknown): boolean {
  if (existingValue === value || typeof existingValue !== 'string') {
    return existingValue === value || JSON.stringify(existingValue) === JSON.stringify(value);
  }
  if (fieldName === 'units') {
    return parseUnits(existingValue) === value;
  }
  return (
    (fieldName === 'expectedValue' || fieldName === 'tolerance') &&
    normalizeDecimalComma(existingValue) === value
  );
}
