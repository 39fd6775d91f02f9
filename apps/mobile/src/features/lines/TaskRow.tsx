import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeTaskLine } from '../../data/store/queries/lines.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  Checkbox,
  IconButton,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type RowPosition,
} from '../../ui/index.ts';
import { JobBadges } from '../jobs/JobBadges.tsx';
import { getLineSubject } from '../jobs/job-subjects.ts';
import { LineFrame } from './LineFrame.tsx';
import { LineNote } from './LineNote.tsx';
import { useListContext } from './list-context.ts';

export function TaskRow({ taskId, position }: { taskId: string; position: RowPosition }) {
  const { t } = useTranslation('lists');
  const { actions, openLineSheet } = useListContext();
  const task = useQuery(observeTaskLine, taskId);
  if (!task) return null;
  return (
    <LineFrame
      name={task.title}
      position={position}
      testID="task-line"
      onDelete={() => actions.removeTask(task)}
    >
      <View style={styles.row}>
        <Checkbox
          label={task.title}
          isChecked={task.done}
          onChange={(isDone) => void actions.setTaskDone(task, isDone)}
        />
        <Touchable onPress={() => openLineSheet('title', taskId)} style={styles.texts}>
          <Text color={task.done ? 'muted' : 'text'} style={task.done && styles.doneTitle}>
            {task.title}
          </Text>
          {task.note !== '' && <LineNote note={task.note} />}
        </Touchable>
        <JobBadges worldId={task.worldId} subject={getLineSubject(task)} />
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={t('line.options', { name: task.title })}
          onPress={() => openLineSheet('menu', taskId)}
        />
      </View>
    </LineFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.xs,
    paddingVertical: spacing.xxs,
  },
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
