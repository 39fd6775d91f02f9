import { getGatherAmounts } from '@village-planner/catalog/planner';
import { getRemaining } from '@village-planner/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from '../../i18n/index.ts';
import { ItemSlot, Row, RowGroup, Sheet } from '../../ui/index.ts';
import { getMaterialSubject, type JobTarget } from '../jobs/job-subjects.ts';
import { JobMenuRows } from '../jobs/JobMenuRows.tsx';
import { JobSheet } from '../jobs/JobSheet.tsx';
import { AmountSheet } from '../log/AmountSheet.tsx';
import { MaterialDetails } from './MaterialDetails.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { useLogMaterial } from './use-log-material.ts';
import { useMaterialSources } from './use-material-sources.ts';
import { useMaterialNames } from './use-plan-rows.ts';
import { ViewItemButton } from './ViewItemButton.tsx';

interface MaterialSheetProps {
  itemId: string;
  onClose: () => void;
}

function useJobTargets(): (itemId: string) => JobTarget {
  const plan = usePlan();
  const getName = useMaterialNames();
  return (itemId) => ({
    subject: getMaterialSubject(itemId),
    name: getName(itemId),
    neededAmount: getRemaining(getGatherAmounts(plan, itemId)),
  });
}

export function MaterialSheet({ itemId, onClose }: MaterialSheetProps) {
  const { t } = useTranslation('plan');
  const { world, openSheet } = usePlanScreen();
  const { getSourceText } = useMaterialSources();
  const getJobTarget = useJobTargets();
  const target = getJobTarget(itemId);
  return (
    <Sheet
      title={target.name}
      subtitle={getSourceText(itemId) || undefined}
      leading={<ItemSlot itemId={itemId} />}
      footer={<ViewItemButton resourceId={itemId} />}
      onClose={onClose}
    >
      <MaterialDetails itemId={itemId} />
      <RowGroup>
        <JobMenuRows
          {...target}
          worldId={world.id}
          onOpenSheet={() => openSheet({ kind: 'job', itemIds: [itemId] })}
          onClose={onClose}
        />
        <Row
          hasChevron
          icon={ArrowLeftRight}
          title={t('choice.source')}
          onPress={() => openSheet({ kind: 'choice', resourceId: itemId })}
        />
      </RowGroup>
    </Sheet>
  );
}

export function MaterialJobSheet({
  itemIds,
  onClose,
}: {
  itemIds: readonly string[];
  onClose: () => void;
}) {
  const { world } = usePlanScreen();
  const getJobTarget = useJobTargets();
  return <JobSheet worldId={world.id} targets={itemIds.map(getJobTarget)} onClose={onClose} />;
}

export function MaterialAmountSheet({ itemId, onClose }: MaterialSheetProps) {
  const { scope, catalog, labels } = usePlanScreen();
  const logMaterial = useLogMaterial(scope);
  // Not "Any log": the amounts are those of this item alone.
  const itemName = labels.getResourceName(itemId);
  const amounts = getGatherAmounts(usePlan(), itemId);
  return (
    <AmountSheet
      {...amounts}
      itemId={itemId}
      itemName={itemName}
      stackSize={catalog.getStackSize(itemId)}
      onLog={(entry) => logMaterial(itemId, itemName, entry)}
      onClose={onClose}
    />
  );
}
