import getPluralRules from 'intl-pluralrules/factory';
import {
  de as deCategories,
  en as enCategories,
  es as esCategories,
  fr as frCategories,
  ru as ruCategories,
} from 'make-plural/pluralCategories';
import { de, en, es, fr, ru } from 'make-plural/plurals';
import {
  de as deRange,
  en as enRange,
  es as esRange,
  fr as frRange,
  ru as ruRange,
} from 'make-plural/ranges';

import type { Language } from '@/domain/language';

const RULES_BY_LANGUAGE = {
  en: { select: en, categories: enCategories, selectRange: enRange },
  de: { select: de, categories: deCategories, selectRange: deRange },
  es: { select: es, categories: esCategories, selectRange: esRange },
  fr: { select: fr, categories: frCategories, selectRange: frRange },
  ru: { select: ru, categories: ruCategories, selectRange: ruRange },
} satisfies Record<Language, unknown>;

function getRules(locale: string): (typeof RULES_BY_LANGUAGE)[Language] {
  return RULES_BY_LANGUAGE[locale as Language];
}

// The default entry point of intl-pluralrules would bundle the rules of over 200 languages.
Object.assign(Intl, {
  PluralRules: getPluralRules(
    // The factory calls this constructor, but its types declare an instance.
    Intl.NumberFormat as unknown as Intl.NumberFormat,
    // The factory probes `locale` through this callback, and expects undefined if unsupported.
    (locale) => getRules(locale)?.select,
    (locale, isOrdinal) => getRules(locale).categories[isOrdinal ? 'ordinal' : 'cardinal'],
    (locale) => getRules(locale).selectRange,
  ),
});
