import { findCustomItemId, type ReviewedRow } from '@village-planner/catalog/material-lists';
import ListX from 'lucide-react-native/icons/list-x';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from '../../i18n/index.ts';
import { ActionMenu } from '../../ui/index.ts';
import type { RowCorrection } from './import-draft.ts';

interface UnresolvedRowsMenuProps {
  reviewedRows: readonly ReviewedRow[];
  onCorrect: (corrections: readonly RowCorrection[]) => void;
  onClose: () => void;
}

/** Settles every unresolved row at once. */
export function UnresolvedRowsMenu({ reviewedRows, onCorrect, onClose }: UnresolvedRowsMenuProps) {
  const { t } = useTranslation('transfer');
  const unresolvedRows = reviewedRows.filter(({ status }) => status === 'unresolved');
  const keptRows = unresolvedRows.flatMap(({ row, target }) => {
    const itemId = row.itemId === null && typeof target === 'number' && findCustomItemId(row);
    return itemId ? { index: row.index, itemId } : [];
  });
  const count = unresolvedRows.length;
  const skipRows = () =>
    onCorrect(unresolvedRows.map(({ row }) => ({ index: row.index, isSkipped: true })));

  return (
    <ActionMenu
      title={t('unresolved.title', { count })}
      subtitle={t('unresolved.subtitle')}
      onClose={onClose}
      actions={[
        keptRows.length > 0 && {
          icon: PackagePlus,
          label: t('unresolved.keep', { count: keptRows.length }),
          description: t('unresolved.keepDescription'),
          onPress: () => onCorrect(keptRows),
        },
        { icon: ListX, label: t('unresolved.skip', { count }), onPress: skipRows },
      ]}
    />
  );
}
