const MAX_VALUE_LENGTH = 40;

/** Collapses whitespace and truncates `text`, as a cell has no length limit. */
export function shortenValue(text: string): string {
  const characters = Array.from(text.slice(0, 2 * MAX_VALUE_LENGTH + 1).replace(/\s+/g, ' '));
  const shortText = characters.slice(0, MAX_VALUE_LENGTH).join('');
  return characters.length > MAX_VALUE_LENGTH ? `${shortText}…` : shortText;
}
