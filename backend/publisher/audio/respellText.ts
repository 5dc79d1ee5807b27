import { escapeRegExp, upperFirst } from 'lodash';

/**
 * Returns a function that replaces whole words by their respellings. An entry also matches with
 * its first letter capitalized, and before a possessive ending.
 */
export function createRespeller(respellings: Record<string, string>): (text: string) => string {
  const entries = Object.entries(respellings);
  if (entries.length === 0) return (text) => text;

  const replacements = new Map([
    ...entries.map(([word, respelling]) => [upperFirst(word), upperFirst(respelling)] as const),
    ...entries,
  ]);
  const alternatives = [...replacements.keys()]
    .sort((first, second) => second.length - first.length)
    .map(escapeRegExp)
    .join('|');
  const pattern = new RegExp(`(?<![\\p{L}\\d])(?:${alternatives})(?![\\p{L}\\d]|'t)`, 'gu');
  return (text) => text.replace(pattern, (word) => replacements.get(word) ?? word);
}
