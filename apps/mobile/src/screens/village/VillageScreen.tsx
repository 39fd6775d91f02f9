import { useState } from 'react';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { ContributionBars } from '../../features/totals/ContributionBars.tsx';
import { ItemTotalList } from '../../features/totals/ItemTotalList.tsx';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useNow, useTranslation } from '../../i18n/index.ts';
import { Header, Screen, ScreenScrollView, SegmentedControl, Toolbar } from '../../ui/index.ts';

const VIEWS = ['items', 'members'] as const;

/** Local midnight six days ago, so that the period is seven calendar days with today. */
function getWeekStart(now: number): number {
  const today = new Date(now);
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() - 6).getTime();
}

export function VillageScreen({ route }: ScreenProps<'Village'>) {
  const { t } = useTranslation('totals');
  const { worldId } = route.params;
  const [view, setView] = useState<(typeof VIEWS)[number]>('items');
  const weekStart = getWeekStart(useNow());
  return (
    <WorldGate worldId={worldId}>
      {(world) => (
        <Screen>
          <Header title={t('title')} subtitle={world.name} />
          <Toolbar>
            <SegmentedControl
              label={t('title')}
              options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </Toolbar>
          {view === 'items' ? (
            <ItemTotalList worldId={worldId} />
          ) : (
            <ScreenScrollView tabIndex={0}>
              <ContributionBars worldId={worldId} title={t('lastWeek')} since={weekStart} />
              <ContributionBars worldId={worldId} title={t('allTime')} since={0} />
            </ScreenScrollView>
          )}
        </Screen>
      )}
    </WorldGate>
  );
}
