import Undo2 from 'lucide-react-native/icons/undo-2';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Row, RowGroup } from '../../ui/index.ts';
import { observeLastChange } from './undo-history.ts';
import { useUndoLastChange } from './use-save-change.ts';

/** "Undo last change", for the top of a menu. Absent while the world has nothing to undo. */
export function UndoRow({ worldId, onPress }: { worldId: string; onPress?: () => void }) {
  const { t } = useTranslation('logging');
  const lastChange = useQuery(observeLastChange, worldId);
  const undoLastChange = useUndoLastChange(worldId);
  if (!lastChange) return null;
  return (
    <RowGroup>
      <Row
        icon={Undo2}
        title={t('undo.last')}
        subtitle={lastChange.description}
        onPress={() => {
          onPress?.();
          undoLastChange();
        }}
      />
    </RowGroup>
  );
}
