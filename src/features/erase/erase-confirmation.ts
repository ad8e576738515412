/** The same in every language. */
export const ERASE_CONFIRMATION_WORD = 'ERASE';

export function isEraseConfirmation(text: string): boolean {
  return text.trim().toUpperCase() === ERASE_CONFIRMATION_WORD;
}
