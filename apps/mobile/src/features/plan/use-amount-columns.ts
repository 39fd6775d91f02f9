import { useTranslation } from '../../i18n/index.ts';
import { sizes, type TableColumn } from '../../ui/index.ts';
import { DENSE_BUTTONS_WIDTH } from '../log/QuickButtons.tsx';
import { useIsGroup } from '../members/use-is-group.ts';
import { usePlanScreen } from './plan-context.ts';

export type ColumnKey = 'item' | 'need' | 'have' | 'left' | 'stacks' | 'who' | 'note' | 'log';

/** The quick buttons, the menu button and the cell's padding. */
const LOG_COLUMN_WIDTH = DENSE_BUTTONS_WIDTH + sizes.tableControl + 16;

export function useAmountColumns(): TableColumn<ColumnKey>[] {
  const { t } = useTranslation('plan');
  const isGroup = useIsGroup(usePlanScreen().world.id);
  const sortable = { firstSortDirection: 'descending' } as const;
  const numeric = { width: 62, align: 'right', ...sortable } as const;
  const columns: TableColumn<ColumnKey>[] = [
    { key: 'item', label: t('columns.item'), width: 180, flex: 4, firstSortDirection: 'ascending' },
    { key: 'need', label: t('columns.need'), ...numeric },
    { key: 'have', label: t('columns.have'), ...numeric, width: 70 },
    { key: 'left', label: t('columns.left'), ...numeric },
    { key: 'stacks', label: t('columns.stacks'), width: 102, isOptional: true, ...sortable },
    { key: 'who', label: t('columns.who'), width: 50, ...sortable },
    { key: 'note', label: t('columns.note'), width: 60, flex: 1, isOptional: true, ...sortable },
    {
      key: 'log',
      label: t('columns.log'),
      width: LOG_COLUMN_WIDTH,
      align: 'right',
      isLabelHidden: true,
    },
  ];
  return columns.filter(({ key }) => isGroup || key !== 'who');
}
