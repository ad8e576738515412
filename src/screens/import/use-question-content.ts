import { useTranslation } from 'react-i18next';

import type { ImportAnswers, ImportQuestion } from '@/domain/import/import-types';
import { getOtherSeparator } from '@/domain/import/price-cell';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';

import { shortenValue } from './shorten-value';

interface QuestionContent {
  title: string;
  message: string;
  choices: { label: string; isSelected: boolean; answer: ImportAnswers }[];
}

const CYCLE_KINDS = ['monthly', 'yearly', 'weekly', 'quarterly', 'semiannual', 'oneTime'] as const;
const PRICE_BASES = ['charge', 'average'] as const;
const SUGGESTED_CURRENCY_COUNT = 3;

/** Returns the localized text and choices of `question`. */
export function useQuestionContent(
  question: ImportQuestion,
  answers: ImportAnswers,
): QuestionContent {
  const { t } = useTranslation('importing');
  const { formatDate } = useFormatters();
  const { getCycleLabel } = useLabels();
  const example = shortenValue(question.example);

  switch (question.kind) {
    case 'dateOrder':
      return {
        title: t('questions.dateOrder.title', { example }),
        message: t('questions.dateOrder.message'),
        choices: question.readings.map(({ order, date }) => ({
          label: formatDate(date),
          isSelected: answers.dateOrder === order,
          answer: { dateOrder: order },
        })),
      };
    case 'decimalSeparator':
      return {
        title: t('questions.decimalSeparator.title', { example }),
        message: t('questions.decimalSeparator.message'),
        choices: [getOtherSeparator(question.separator), question.separator].map((separator) => ({
          label:
            separator === question.separator
              ? t('questions.decimalSeparator.decimal')
              : t('questions.decimalSeparator.grouping', { amount: example.replace(/\D/g, '') }),
          isSelected: answers.decimalSeparator === separator,
          answer: { decimalSeparator: separator },
        })),
      };
    case 'currency': {
      const { symbol, candidates } = question;
      const selected = answers.currenciesBySymbol?.[symbol];
      const suggestions = candidates.slice(0, SUGGESTED_CURRENCY_COUNT);
      const key = symbol === '' ? 'missingCurrency' : 'currency';
      return {
        title: t(`questions.${key}.title`, { symbol }),
        message: t(`questions.${key}.message`, { example }),
        choices: [...new Set(selected ? [...suggestions, selected] : suggestions)].map((code) => ({
          label: code,
          isSelected: code === selected,
          answer: { currenciesBySymbol: { ...answers.currenciesBySymbol, [symbol]: code } },
        })),
      };
    }
    case 'cycle':
      return {
        title: t('questions.cycle.title'),
        message: t('questions.cycle.message', { example }),
        choices: CYCLE_KINDS.map((kind) => ({
          label: getCycleLabel({ kind }),
          isSelected: answers.cycle?.kind === kind,
          answer: { cycle: { kind } },
        })),
      };
    case 'priceBasis':
      return {
        title: t('questions.priceBasis.title', { example, header: shortenValue(question.header) }),
        message: t('questions.priceBasis.message'),
        choices: PRICE_BASES.map((priceBasis) => ({
          label: t(`questions.priceBasis.${priceBasis}`),
          isSelected: answers.priceBasis === priceBasis,
          answer: { priceBasis },
        })),
      };
  }
}
