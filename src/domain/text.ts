const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;
/** Letters whose mark Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };
const MARKED_LETTERS = /[øłđıß]/g;
const NON_ASCII = /[^ -~]/;

/** Folds case, accents and the apostrophe that phone keyboards substitute. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(MARKED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Counts code points, so that an emoji outside the basic plane is one character. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}
