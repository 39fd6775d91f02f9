import type {
  ColumnLabel,
  FileAnswers,
  FileQuestion,
} from '@village-planner/catalog/material-lists';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { createStyles, RadioRow, RowGroup, spacing, Text } from '../../ui/index.ts';

interface FileQuestionsProps {
  questions: readonly FileQuestion[];
  answers: FileAnswers;
  /** Replaces "Which is the amount needed?" where the amounts are not targets. */
  amountTitle?: string;
  onChange: (answers: FileAnswers) => void;
}

interface QuestionText {
  title: string;
  options: { id: string; title: string; subtitle?: string }[];
}

function useQuestionText(
  amountTitle: string | undefined,
): (question: FileQuestion) => QuestionText {
  const { t } = useTranslation('transfer');
  const formatColumn = ({ heading, index }: ColumnLabel) =>
    heading || t('questions.column', { number: index + 1 });

  return (question) => {
    if ('columnSets' in question) {
      const options = question.options.map((id, index) => {
        const columns = question.columnSets[index] ?? [];
        const cells = columns.map(({ exampleCell }) => exampleCell || '0').join(' + ');
        return {
          id,
          title: columns.map(formatColumn).join(' + '),
          subtitle: t('questions.inThatRow', { cells }),
        };
      });
      const title = question.kind === 'amountColumns' ? amountTitle : undefined;
      return { title: title ?? t(`questions.${question.kind}`), options };
    }
    const column = 'column' in question ? formatColumn(question.column) : '';
    return {
      title: t(`questions.${question.kind}`, { column }),
      options: question.options.map((id) => ({ id, title: t(`questions.options.${id}`) })),
    };
  };
}

/** What only the player can say about a whole file. An answer can be changed until the list is saved. */
export function FileQuestions({ questions, answers, amountTitle, onChange }: FileQuestionsProps) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const getQuestionText = useQuestionText(amountTitle);

  return questions.map((question) => {
    const { title, options } = getQuestionText(question);
    return (
      <View key={question.id} style={styles.question}>
        <View style={styles.heading}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="muted">
            {t('questions.example', { row: question.exampleRow })}
          </Text>
        </View>
        <RowGroup role="radiogroup" aria-label={title}>
          {options.map(({ id, ...texts }) => (
            <RadioRow
              key={id}
              {...texts}
              isSelected={answers[question.id] === id}
              onPress={() => onChange({ ...answers, [question.id]: id })}
            />
          ))}
        </RowGroup>
      </View>
    );
  });
}

const useStyles = createStyles(() => ({
  question: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
