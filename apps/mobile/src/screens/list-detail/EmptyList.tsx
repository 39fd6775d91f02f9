import type { ListKind } from '@village-planner/domain';
import Blocks from 'lucide-react-native/icons/blocks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from '../../i18n/index.ts';
import { Button, EmptyState, ScreenScrollView } from '../../ui/index.ts';

interface EmptyListProps {
  kind: ListKind;
  onImport: () => void;
  onAddTask: () => void;
}

export function EmptyList({ kind, onImport, onAddTask }: EmptyListProps) {
  const { t } = useTranslation('lists');
  return (
    <ScreenScrollView hasFloatingAction>
      <EmptyState
        icon={kind === 'tasks' ? ListChecks : Blocks}
        title={t(`empty.${kind}.title`)}
        message={t(`empty.${kind}.message`)}
      >
        {kind !== 'tasks' && (
          <Button variant="outline" label={t('menu.import')} onPress={onImport} />
        )}
        {kind === 'project' && (
          <Button variant="outline" label={t('task.add')} onPress={onAddTask} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
