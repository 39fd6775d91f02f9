import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorldPercent } from '../../data/store/queries/lists.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Text } from '../../ui/index.ts';
import { ProgressCard } from '../lists/ProgressCard.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { PlanProgressText } from '../plan/PlanProgressText.tsx';
import { usePlanProgress } from '../plan/use-plan-progress.ts';

export function VillageCard({ worldId, isSelected }: { worldId: string; isSelected: boolean }) {
  const { t } = useTranslation(['worlds', 'plan']);
  const navigation = useAppNavigation();
  const percent = useQuery(observeWorldPercent, worldId) ?? 0;
  const progress = usePlanProgress(worldId);
  return (
    <ProgressCard
      title={t('plan:village.title')}
      percent={percent}
      gatheredFraction={progress?.gatheredFraction}
      isSelected={isSelected}
      onPress={() => navigation.navigate('Village', { worldId, view: 'gather' }, { pop: true })}
    >
      {progress ? (
        <PlanProgressText isBrief progress={progress} />
      ) : (
        <Text variant="caption" color="muted">
          {t('home.allLists')}
        </Text>
      )}
    </ProgressCard>
  );
}
