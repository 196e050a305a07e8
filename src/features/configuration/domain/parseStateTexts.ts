import { MAX_STATE_COUNT, MAX_STATE_TEXT_LENGTH } from '@/shared/domain/configurationLimits';

import { InvalidRowError, unescapeNiagaraName } from './cellValues';
import { isNiagaraFacets } from './parseUnits';
import { removeInvalidCharacters } from './table';

/** Reads "Off|On", a JSON list, a bracketed EDE list or Niagara facets. Index 0 is the first state. */
export function parseStateTexts(text: string): string[] | undefined {
  if (text === '' || text === '[]') {
    return undefined;
  }
  if (isNiagaraFacets(text)) {
    return parseFacets(text);
  }
  if (text.startsWith('["')) {
    return parseJsonList(text);
  }
  if (text.startsWith('[')) {
    // These exports also turn spaces into "|", so only two parts are certain to be two states.
    const parts = text.replace(/^\[|\]$/g, '').split('|');
    return parts.length === 2 ? parts : undefined;
  }
  return text.split('|').map(part => part.trim());
}

export function formatStateTexts(stateTexts: readonly string[]): string {
  const isPlain = stateTexts.length > 1 && stateTexts.every(text => !/[|[=]/.test(text));
  return isPlain ? stateTexts.join('|') : JSON.stringify(stateTexts);
}

export function requireValidStateTexts(stateTexts: readonly string[]): void {
  if (
    stateTexts.length > MAX_STATE_COUNT ||
    stateTexts.some(text => text.length > MAX_STATE_TEXT_LENGTH)
  ) {
    throw new InvalidRowError(
      `State texts are limited to ${MAX_STATE_COUNT} states of ${MAX_STATE_TEXT_LENGTH} characters.`,
    );
  }
}

function parseJsonList(text: string): string[] {
  try {
    const list: unknown[] = JSON.parse(text);
    return list.map(item => removeInvalidCharacters(String(item)).trim());
  } catch {
    throw new InvalidRowError('State texts must be a list such as Off|On.');
  }
}

function parseFacets(facets: string): string[] | undefined {
  const [falseText, trueText] = [/falseText=(?:s:)?([^|,]+)/, /trueText=(?:s:)?([^|,]+)/].map(
    pattern => pattern.exec(facets)?.[1],
  );
  if (falseText && trueText) {
    return [falseText, trueText].map(unescapeNiagaraName);
  }
  const states = /range=(?:E:)?\{([^}]+)\}/
    .exec(facets)?.[1]
    ?.split(',')
    .map(state => state.split('='));
  // BACnet numbers states from 1 without gaps. Any other range cannot be stored as a list.
  return states?.every(([, ordinal], index) => Number(ordinal) === index + 1)
    ? states.map(([name = '']) => unescapeNiagaraName(name.trim()))
    : undefined;
}
