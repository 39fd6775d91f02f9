import { getGatherAmounts } from '@village-planner/catalog/planner';
import { getRemaining } from '@village-planner/domain';
import { useState } from 'react';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { Chip, LabeledChips } from '../../ui/index.ts';
import { CollectSheet } from './CollectSheet.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { listSubstituteIds } from '../../data/commands/substitute-ids.ts';
import { useLogMaterial } from './use-log-material.ts';
import { useMaterialNames } from './use-plan-rows.ts';

/** Logs the item that the player brought for a row such as "Any log". */
export function SubstituteSheet({ itemId, onClose }: { itemId: string; onClose: () => void }) {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const { scope, catalog, labels } = usePlanScreen();
  const plan = usePlan();
  const getName = useMaterialNames();
  const logMaterial = useLogMaterial(scope);
  const [selectedId, setSelectedId] = useState(itemId);
  const remaining = getRemaining(getGatherAmounts(plan, itemId));
  return (
    <CollectSheet
      title={getName(itemId)}
      subtitle={t('progress.left', { load: formatNumber(remaining) })}
      itemId={selectedId}
      stackSize={catalog.getStackSize(selectedId)}
      onCollect={(amount) =>
        logMaterial(selectedId, labels.getResourceName(selectedId), { mode: 'collected', amount })
      }
      onClose={onClose}
    >
      <LabeledChips label={t('substitute.label')}>
        {listSubstituteIds(plan, itemId).map((id) => (
          <Chip
            key={id}
            label={labels.getResourceName(id)}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </LabeledChips>
    </CollectSheet>
  );
}
