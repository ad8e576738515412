// Writes the currency names of every language from Node's copy of Unicode CLDR
// (https://cldr.unicode.org, Unicode License v3), because Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';

import { CURRENCY_CODES } from '../src/domain/currency';
import { LANGUAGES, type Language } from '../src/domain/language';

const OUTPUT_DIRECTORY = 'src/shared/i18n/currency-names';

function getCurrencyName(code: string, language: Language): string {
  const displayNames = new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' });
  const name = displayNames.of(code);
  if (name === undefined && language !== 'en') return getCurrencyName(code, 'en');
  if (name === undefined) throw new Error(`CLDR ${process.versions.cldr} has no name for ${code}.`);
  // CLDR gives the mid-sentence form, and the app shows the names as list items.
  return name.charAt(0).toUpperCase() + name.slice(1);
}

for (const language of LANGUAGES) {
  const names = Object.fromEntries(
    CURRENCY_CODES.map((code) => [code, getCurrencyName(code, language)]),
  );
  writeFileSync(`${OUTPUT_DIRECTORY}/${language}.json`, `${JSON.stringify(names, null, 2)}\n`);
}
