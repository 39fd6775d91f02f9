import Check from 'lucide-react-native/icons/check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Button, IconButton, spacing } from '../../ui/index.ts';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { createReleaseOps } from '../jobs/job-ops.ts';
import { CollectSheet } from '../plan/CollectSheet.tsx';
import { useLogJob } from './use-log-job.ts';
import type { MemberJob } from './use-member-jobs.ts';

function AmountControls({ memberJob, itemId }: { memberJob: MemberJob; itemId: string }) {
  const { t } = useTranslation('group');
  const logEntry = useLogJob(memberJob, itemId);
  const [isEntering, setIsEntering] = useState(false);
  const { name, shareAmount, stackSize } = memberJob;
  return (
    <>
      <QuickButtons
        size="stretched"
        itemName={name}
        isComplete={shareAmount === 0}
        onLog={(entry) => void logEntry(entry)}
      >
        <IconButton
          icon={Keyboard}
          label={`${t('jobs.enterAmount')}, ${name}`}
          onPress={() => setIsEntering(true)}
          style={styles.amountButton}
        />
      </QuickButtons>
      {isEntering && (
        <CollectSheet
          title={name}
          subtitle={t('jobs.toBring', { amount: shareAmount })}
          itemId={itemId}
          stackSize={stackSize}
          onCollect={(amount) => logEntry({ mode: 'collected', amount })}
          onClose={() => setIsEntering(false)}
        />
      )}
    </>
  );
}

interface JobControlsProps {
  memberJob: MemberJob;
  /** Only its own member's entries fill a job. */
  isOwnJob: boolean;
  onReleased: () => void;
}

export function JobControls({ memberJob, isOwnJob, onReleased }: JobControlsProps) {
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const { job, name: subject, shareAmount } = memberJob;
  const { worldId, listId, itemId, taskId } = job;
  const saveChange = useSaveChange(worldId);

  function tickTask(): void {
    if (listId === null || taskId === null) return;
    void saveChange({
      ops: [{ kind: 'task.update', args: { listId, taskId, done: true } }],
      description: t('jobs.saved.ticked', { subject }),
    });
  }

  function releaseJob(): void {
    onReleased();
    void saveChange({
      ops: createReleaseOps([job]),
      description: t('jobs.saved.released', { subject }),
    });
  }

  function openSubject(): void {
    if (listId === null) navigation.navigate('Village', { worldId, view: 'gather' });
    else navigation.navigate('ListDetail', { worldId, listId });
  }

  return (
    <View style={styles.controls}>
      {isOwnJob && itemId !== null && <AmountControls memberJob={memberJob} itemId={itemId} />}
      {isOwnJob && taskId !== null && (
        <Button
          variant="tinted"
          size="compact"
          icon={Check}
          label={t('jobs.markDone')}
          disabled={shareAmount === 0}
          onPress={tickTask}
        />
      )}
      <View style={styles.links}>
        <Button
          variant="plain"
          size="compact"
          label={t(listId === null ? 'jobs.openGather' : 'jobs.openList')}
          onPress={openSubject}
        />
        {shareAmount > 0 && (
          <Button
            variant="plain"
            size="compact"
            label={t(isOwnJob ? 'jobs.handBack' : 'jobs.release')}
            onPress={releaseJob}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.sm },
  amountButton: { marginRight: -spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
