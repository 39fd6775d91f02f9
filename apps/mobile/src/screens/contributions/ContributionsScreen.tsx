import { ContributionBars } from '../../features/contributions/ContributionBars.tsx';
import { usePeriods } from '../../features/contributions/use-periods.ts';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Header, Screen, ScreenScrollView } from '../../ui/index.ts';

export function ContributionsScreen({ route }: ScreenProps<'Contributions'>) {
  const { t } = useTranslation('group');
  const periods = usePeriods();
  return (
    <WorldGate worldId={route.params.worldId}>
      {(world) => (
        <Screen>
          <Header title={t('contributions.title')} subtitle={world.name} />
          <ScreenScrollView tabIndex={0}>
            {periods.map((period) => (
              <ContributionBars key={period.title} worldId={world.id} {...period} />
            ))}
          </ScreenScrollView>
        </Screen>
      )}
    </WorldGate>
  );
}
