import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isQuestionAnswered } from '@/domain/import/import-questions';
import type { ImportAnswers, ImportQuestion } from '@/domain/import/import-types';
import { AppText } from '@/shared/ui/app-text';
import { Chip } from '@/shared/ui/chip';
import { IconTile } from '@/shared/ui/icon-tile';
import { CurrencySelect } from '@/widgets/currency-select';

import { useQuestionContent } from './use-question-content';

interface QuestionCardProps {
  question: ImportQuestion;
  answers: ImportAnswers;
  onAnswer: (answer: ImportAnswers) => void;
}

export function QuestionCard({ question, answers, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation('importing');
  const { title, message, choices } = useQuestionContent(question, answers);
  const { currenciesBySymbol } = answers;
  const isAnswered = isQuestionAnswered(question, answers);

  return (
    <View className="gap-2 rounded-row border border-border bg-card px-3.5 pb-2 pt-3">
      <View className="flex-row gap-3">
        <IconTile
          icon={isAnswered ? 'checkmark' : 'help'}
          tone={isAnswered ? 'success' : 'warning'}
          size={36}
        />
        <View className="flex-1">
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {message}
          </AppText>
        </View>
      </View>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {choices.map(({ label, isSelected, answer }) => (
          <Chip
            key={label}
            role="radio"
            variant="tinted"
            label={label}
            isSelected={isSelected}
            isDense
            className="grow"
            onPress={() => onAnswer(answer)}
          />
        ))}
        {question.kind === 'currency' && (
          <CurrencySelect
            value={currenciesBySymbol?.[question.symbol] ?? ''}
            onChange={(currency) =>
              onAnswer({
                currenciesBySymbol: { ...currenciesBySymbol, [question.symbol]: currency },
              })
            }
            renderTrigger={(openList) => (
              <Chip label={t('questions.otherCurrency')} onPress={openList} />
            )}
          />
        )}
      </View>
    </View>
  );
}
