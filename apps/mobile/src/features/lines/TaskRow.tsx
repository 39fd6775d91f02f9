import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeTaskLine } from '../../data/store/queries/lines.ts';
import { Checkbox, createStyles, radii, sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { LineMenuButton, LineNote } from './LineAnnotations.tsx';
import { useListContext } from './list-context.ts';
import { SwipeToDelete } from './SwipeToDelete.tsx';

export function TaskRow({ taskId }: { taskId: string }) {
  const styles = useStyles();
  const { actions, openLineSheet } = useListContext();
  const task = useQuery(observeTaskLine, taskId);
  if (!task) return null;
  return (
    <SwipeToDelete marginBottom={6} onDelete={() => actions.removeTask(task)}>
      <View role="group" aria-label={task.title} testID="task-line" style={styles.card}>
        <Checkbox
          label={task.title}
          isChecked={task.done}
          onChange={(done) => void actions.updateTask(task, { done })}
        />
        <Touchable onPress={() => openLineSheet('title', taskId)} style={styles.texts}>
          <Text color={task.done ? 'muted' : 'text'} style={task.done && styles.doneTitle}>
            {task.title}
          </Text>
          {task.note !== '' && <LineNote note={task.note} />}
        </Touchable>
        <LineMenuButton lineId={taskId} name={task.title} />
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  doneTitle: { textDecorationLine: 'line-through' },
}));
