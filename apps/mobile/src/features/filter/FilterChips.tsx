import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, RadioRow, RowGroup, Sheet } from '../../ui/index.ts';
import type { LineFilters, SortOrder } from './arrange-lines.ts';

const SORT_ORDERS: SortOrder[] = ['order', 'name', 'remaining'];

export function FilterChips({
  filters,
  onChange,
}: {
  filters: LineFilters;
  onChange: (filters: LineFilters) => void;
}) {
  const { t } = useTranslation('lists');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const { isCompleteHidden, isMineOnly } = filters;
  return (
    <>
      <ChipRow label={t('filters.toggle')}>
        <Chip
          role="checkbox"
          label={t('filters.hideComplete')}
          isSelected={isCompleteHidden}
          onPress={() => onChange({ ...filters, isCompleteHidden: !isCompleteHidden })}
        />
        <Chip
          role="checkbox"
          label={t('filters.mine')}
          isSelected={isMineOnly}
          onPress={() => onChange({ ...filters, isMineOnly: !isMineOnly })}
        />
        <Chip
          role="button"
          icon={ArrowDownUp}
          label={t(`filters.sort.${filters.sortOrder}`)}
          onPress={() => setIsSortSheetOpen(true)}
        />
      </ChipRow>
      {isSortSheetOpen && (
        <Sheet title={t('filters.sortTitle')} onClose={() => setIsSortSheetOpen(false)}>
          <RowGroup role="radiogroup" aria-label={t('filters.sortTitle')}>
            {SORT_ORDERS.map((sortOrder) => (
              <RadioRow
                key={sortOrder}
                title={t(`filters.sort.${sortOrder}`)}
                isSelected={sortOrder === filters.sortOrder}
                onPress={() => {
                  onChange({ ...filters, sortOrder });
                  setIsSortSheetOpen(false);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
