const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** formatCount(1260, 'point') is "1,260 points". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < 1e6) {
    return `${Math.ceil(byteCount / 1e3)} kB`;
  }
  return byteCount < 1e9
    ? `${(byteCount / 1e6).toFixed(1)} MB`
    : `${(byteCount / 1e9).toFixed(1)} GB`;
}

/** Joins the parts that are present with " · ". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Cuts text to maxLength UTF-16 units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function matchesSearch(searchText: string, ...values: (string | number | null)[]): boolean {
  const searchedText = values.join(' ').toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every(word => searchedText.includes(word));
}

/** Sorts "VAV-2" before "VAV-10". Each key is computed once, since Intl.Collator is slow on Hermes. */
export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({
      item,
      key: getText(item)
        .toLowerCase()
        .replace(/\d+/g, digits => digits.padStart(10, '0')),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
