/** Removes zero-width characters, composes Hangul (NFC) and collapses whitespace. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\u00AD\u200B\u2060\uFEFF]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Also straightens typographic quotes, which the voices misread in contractions. */
export function normalizeEnglish(text: string): string {
  return normalizeText(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}
