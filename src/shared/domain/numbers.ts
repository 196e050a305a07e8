const NUMBER_PATTERN = /^[+-]?(\d{1,15}([.,]\d{0,15})?|[.,]\d{1,15})$/;

/** Returns null unless `text` is a plain decimal number, with a decimal point or comma. */
export function parseNumber(text: string | null | undefined): number | null {
  const trimmedText = (text ?? '').trim();
  return NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
