import {
  findCustomItemId,
  type ImportRow,
  type ReviewedRow,
} from '@village-planner/catalog/material-lists';
import ListX from 'lucide-react-native/icons/list-x';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from '../../i18n/index.ts';
import { ActionMenu } from '../../ui/index.ts';

interface UnresolvedRowsMenuProps {
  reviewedRows: readonly ReviewedRow[];
  onChangeRows: (rows: readonly ImportRow[]) => void;
  onClose: () => void;
}

function findKeptItemId({ row, status, target }: ReviewedRow): string | undefined {
  const lacksOnlyItem =
    status === 'unresolved' && row.itemId === null && typeof target === 'number';
  return lacksOnlyItem ? findCustomItemId(row) : undefined;
}

/** Settles every unresolved row at once. */
export function UnresolvedRowsMenu({
  reviewedRows,
  onChangeRows,
  onClose,
}: UnresolvedRowsMenuProps) {
  const { t } = useTranslation('transfer');
  const count = reviewedRows.filter(({ status }) => status === 'unresolved').length;
  const keptCount = reviewedRows.filter(findKeptItemId).length;

  const keepAsCustom = () =>
    onChangeRows(
      reviewedRows.map((reviewed) => ({
        ...reviewed.row,
        itemId: findKeptItemId(reviewed) ?? reviewed.row.itemId,
      })),
    );
  const skipRows = () =>
    onChangeRows(
      reviewedRows.map(({ row, status }) => ({ ...row, isSkipped: status !== 'ready' })),
    );

  return (
    <ActionMenu
      title={t('unresolved.title', { count })}
      subtitle={t('unresolved.subtitle')}
      onClose={onClose}
      actions={[
        keptCount > 0 && {
          icon: PackagePlus,
          label: t('unresolved.keep', { count: keptCount }),
          description: t('unresolved.keepDescription'),
          onPress: keepAsCustom,
        },
        { icon: ListX, label: t('unresolved.skip', { count }), onPress: skipRows },
      ]}
    />
  );
}
