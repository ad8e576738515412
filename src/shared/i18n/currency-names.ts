import type { CurrencyCode } from '@/domain/currency';
import type { Language } from '@/domain/language';

// Names from Unicode CLDR (Unicode License v3), written by `npm run generate:currency-names`.
import de from './currency-names/de.json';
import en from './currency-names/en.json';
import es from './currency-names/es.json';
import fr from './currency-names/fr.json';
import ru from './currency-names/ru.json';

export const CURRENCY_NAMES: Record<Language, Partial<Record<CurrencyCode, string>>> = {
  en,
  de,
  es,
  fr,
  ru,
};
