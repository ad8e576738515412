/** Accepted in every language, for keyboards that lack the letters of the translated word. */
const LATIN_CONFIRMATION_WORD = 'ERASE';

export function isEraseConfirmation(text: string, confirmationWord: string): boolean {
  return [confirmationWord, LATIN_CONFIRMATION_WORD].includes(text.trim().toUpperCase());
}
