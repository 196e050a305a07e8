/** Returns the page that text names, or null unless it is a whole number from 1 to pageCount. */
export function parsePageNumber(text: string, pageCount: number): number | null {
  const page = Number(text);
  return /^\s*\d+\s*$/.test(text) && page >= 1 && page <= pageCount ? page : null;
}

export function describePageRange(pageCount: number): string {
  return `Enter a page from 1 to ${pageCount}.`;
}
