import { listStations } from '@village-planner/catalog/planner';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ScreenList } from '../../ui/index.ts';
import { createCraftItems, type CraftItem } from './craft-items.ts';
import { ProcessHeading, StageHeading, TakeHeading } from './CraftHeadings.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { HabitsChip, PlanChips } from './PlanChips.tsx';
import { PlanEmptyState } from './PlanEmptyState.tsx';
import { StepRow } from './StepRow.tsx';
import { TakeRow } from './TakeRow.tsx';
import { usePlanRows } from './use-plan-rows.ts';

const ESTIMATED_ROW_HEIGHT = 200;

function renderItem({ item }: { item: CraftItem }) {
  switch (item.type) {
    case 'stageHeading':
      return <StageHeading stationId={item.stationId} />;
    case 'processHeading':
      return <ProcessHeading process={item.process} />;
    case 'takeHeading':
      return <TakeHeading />;
    case 'step':
      return <StepRow stepKey={item.key} productId={item.resourceId} />;
    default:
      return <TakeRow itemId={item.resourceId} />;
  }
}

function StepList({ source, filterText }: { source: 'craft' | 'ready'; filterText: string }) {
  const rows = usePlanRows(source, filterText);
  if (rows.length === 0) return <PlanEmptyState reason={filterText === '' ? source : 'noMatch'} />;
  return (
    <ScreenList<CraftItem>
      // A search opens at its first result.
      key={filterText}
      recycleItems
      maintainVisibleContentPosition
      data={createCraftItems(rows)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={renderItem}
    />
  );
}

function StationsChip() {
  const { t } = useTranslation('plan');
  const { openSheet } = usePlanScreen();
  const amount = listStations(usePlan()).filter(({ status }) => status === 'missing').length;
  const label = amount > 0 ? t('stations.missingCount', { amount }) : t('stations.title');
  return <Chip role="button" label={label} onPress={() => openSheet({ kind: 'stations' })} />;
}

export function CraftView({
  filterText,
  firstChip,
}: {
  filterText: string;
  firstChip?: ReactNode;
}) {
  const { t } = useTranslation('plan');
  const { openSheet } = usePlanScreen();
  const [isReadyOnly, setIsReadyOnly] = useState(false);
  const source = isReadyOnly ? 'ready' : 'craft';
  return (
    <>
      <PlanChips>
        {firstChip}
        <Chip
          role="checkbox"
          label={t('readyNow')}
          isSelected={isReadyOnly}
          onPress={() => setIsReadyOnly(!isReadyOnly)}
        />
        <StationsChip />
        <HabitsChip />
        <Chip
          role="button"
          label={t('sections.leftover')}
          onPress={() => openSheet({ kind: 'leftovers' })}
        />
      </PlanChips>
      <StepList key={source} source={source} filterText={filterText} />
    </>
  );
}
