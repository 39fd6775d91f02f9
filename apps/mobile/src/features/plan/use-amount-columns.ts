import { useTranslation } from '../../i18n/index.ts';
import { sizes, type TableColumn } from '../../ui/index.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { usePlanScreen } from './plan-context.ts';

export type ColumnKey = 'item' | 'need' | 'have' | 'left' | 'stacks' | 'who' | 'log';

const QUICK_BUTTONS_WIDTH = 4 * Math.max(sizes.tableControl, 38) + 28;

export function useAmountColumns(): TableColumn<ColumnKey>[] {
  const { t } = useTranslation('plan');
  const isGroup = useIsGroup(usePlanScreen().world.id);
  const numeric = { width: 66, align: 'right', firstSortDirection: 'descending' } as const;
  const columns: TableColumn<ColumnKey>[] = [
    { key: 'item', label: t('columns.item'), width: 170, flex: 1, firstSortDirection: 'ascending' },
    { key: 'need', label: t('columns.need'), ...numeric },
    { key: 'have', label: t('columns.have'), ...numeric, width: 74 },
    { key: 'left', label: t('columns.left'), ...numeric },
    { key: 'stacks', label: t('columns.stacks'), width: 102, isOptional: true },
    { key: 'who', label: t('columns.who'), width: 56 },
    {
      key: 'log',
      label: t('columns.log'),
      width: QUICK_BUTTONS_WIDTH + sizes.tableControl,
      isLabelHidden: true,
    },
  ];
  return columns.filter(({ key }) => isGroup || key !== 'who');
}
