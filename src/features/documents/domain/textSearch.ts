/** Control characters, which the server removes from page text, enclose each match in a snippet. */
export const MATCH_START = '\u0001';
export const MATCH_END = '\u0002';

const MAX_WORD_COUNT = 12;

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

export interface PageMatch {
  documentId: string;
  title: string;
  page: number;
  snippet: SnippetPart[];
}

/** Returns an FTS5 query for pages with every word, or null without words. Quoting keeps operators as text. */
export function buildMatchQuery(searchText: string): string | null {
  const words = searchText
    .split(/[\s"\0]+/)
    .filter(Boolean)
    .slice(0, MAX_WORD_COUNT);
  // The last word is a prefix, since the user may still be typing it.
  return words.length > 0 ? `${words.map(word => `"${word}"`).join(' ')}*` : null;
}

export function parseSnippet(snippet: string): SnippetPart[] {
  return snippet
    .replace(/\s+/g, ' ')
    .replaceAll(MATCH_END, MATCH_START)
    .split(MATCH_START)
    .map((text, index) => ({ text, isMatch: index % 2 === 1 }))
    .filter(part => part.text !== '');
}
