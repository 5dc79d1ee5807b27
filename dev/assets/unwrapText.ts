const HORIZONTAL_RULE_PATTERN = /^[-=*_]{3,}$/;
const ITEM_START_PATTERN = /^([-*] |\d+[.)] |Copyright (\(c\)|©|\d))/i;
/** A shorter line, such as a heading, was not ended by wrapping. */
const MIN_WRAPPED_LINE_LENGTH = 40;

function isWrapped(line: string, nextLine = ''): boolean {
  return (
    line.length >= MIN_WRAPPED_LINE_LENGTH && nextLine !== '' && !ITEM_START_PATTERN.test(nextLine)
  );
}

/** Removes hard line wraps, and keeps the breaks around paragraphs, headings and list items. */
export function unwrapText(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim().replace(HORIZONTAL_RULE_PATTERN, ''))
    .map((line, index, lines) => line + (isWrapped(line, lines[index + 1]) ? ' ' : '\n'))
    .join('')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
