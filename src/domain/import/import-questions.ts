import type { ImportAnswers, ImportQuestion } from './import-types';

/** Rows that raise a question with the same key share one answer. */
export function getQuestionKey(question: ImportQuestion): string {
  return question.kind === 'currency' ? `currency ${question.symbol}` : question.kind;
}

export function isQuestionAnswered(question: ImportQuestion, answers: ImportAnswers): boolean {
  const answer =
    question.kind === 'currency'
      ? answers.currenciesBySymbol?.[question.symbol]
      : answers[question.kind];
  return answer !== undefined;
}
