import type { ListKind } from '@village-planner/domain';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, RadioRow, RowGroup, Sheet, useHasTables } from '../../ui/index.ts';
import { JobFilterChips } from '../jobs/JobFilterChips.tsx';
import type { LineFilters, LineSort } from './line-filters.ts';

const SORT_OPTIONS = [
  { name: 'order', sort: null },
  { name: 'name', sort: { key: 'item', direction: 'ascending' } },
  { name: 'remaining', sort: { key: 'left', direction: 'descending' } },
  { name: 'almostDone', sort: { key: 'progress', direction: 'descending' } },
] as const;

interface SortChipProps {
  sort: LineSort | null;
  onChange: (sort: LineSort | null) => void;
}

function SortChip({ sort, onChange }: SortChipProps) {
  const { t } = useTranslation('lists');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = SORT_OPTIONS.find(
    (option) => option.sort?.key === sort?.key && option.sort?.direction === sort?.direction,
  );
  // A table's header offers more orders, and the window may have been wide before.
  const label = selectedOption
    ? t(`filters.sort.${selectedOption.name}`)
    : t(`columns.${sort?.key ?? 'item'}`);
  return (
    <>
      <Chip role="button" icon={ArrowDownUp} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('filters.sortTitle')} onClose={() => setIsOpen(false)}>
          <RowGroup role="radiogroup" aria-label={t('filters.sortTitle')}>
            {SORT_OPTIONS.map((option) => (
              <RadioRow
                key={option.name}
                title={t(`filters.sort.${option.name}`)}
                isSelected={option === selectedOption}
                onPress={() => {
                  onChange(option.sort);
                  setIsOpen(false);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

interface FilterChipsProps {
  worldId: string;
  listKind: ListKind;
  filters: LineFilters;
  onChange: (changes: Partial<LineFilters>) => void;
}

export function FilterChips({ worldId, listKind, filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation('lists');
  const hasTables = useHasTables();
  const hasMaterials = listKind !== 'tasks';
  return (
    <ChipRow label={t('filters.toggle')}>
      <Chip
        role="checkbox"
        label={t('filters.hideComplete')}
        isSelected={filters.isCompleteHidden}
        onPress={() => onChange({ isCompleteHidden: !filters.isCompleteHidden })}
      />
      <JobFilterChips
        worldId={worldId}
        value={filters.jobFilter}
        onChange={(jobFilter) => onChange({ jobFilter })}
      />
      {hasMaterials && (
        <Chip
          role="checkbox"
          label={t('filters.group')}
          isSelected={filters.isGrouped}
          onPress={() => onChange({ isGrouped: !filters.isGrouped })}
        />
      )}
      {hasMaterials && !hasTables && (
        <SortChip sort={filters.sort} onChange={(sort) => onChange({ sort })} />
      )}
    </ChipRow>
  );
}
