import type { ListKind } from '@village-planner/domain';
import Blocks from 'lucide-react-native/icons/blocks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from '../../i18n/index.ts';
import { Button, EmptyState, ScreenScrollView } from '../../ui/index.ts';

interface EmptyListProps {
  kind: ListKind;
  onImport: () => void;
  onOpenSheet: (kind: 'request' | 'addTask') => void;
}

export function EmptyList({ kind, onImport, onOpenSheet }: EmptyListProps) {
  const { t } = useTranslation('lists');
  return (
    <ScreenScrollView>
      <EmptyState
        icon={kind === 'tasks' ? ListChecks : Blocks}
        title={t(`empty.${kind}.title`)}
        message={t(`empty.${kind}.message`)}
      >
        {kind !== 'tasks' && (
          <>
            <Button icon={Plus} label={t('request.title')} onPress={() => onOpenSheet('request')} />
            <Button variant="outline" label={t('menu.import')} onPress={onImport} />
          </>
        )}
        {kind !== 'materials' && (
          <Button
            variant={kind === 'tasks' ? 'primary' : 'outline'}
            label={t('task.add')}
            onPress={() => onOpenSheet('addTask')}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
