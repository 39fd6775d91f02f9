import type { FileAnswers, FileQuestion } from './types.ts';

export const SEPARATOR_QUESTION = {
  id: 'separator',
  kind: 'separator',
  options: ['decimals', 'thousands'],
} as const;

export function isAnswered({ id, options }: FileQuestion, answers: FileAnswers): boolean {
  return options.some((option) => option === answers[id]);
}
