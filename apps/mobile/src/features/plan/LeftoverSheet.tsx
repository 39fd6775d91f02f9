import { listLeftovers, type ResourceAmount } from '@village-planner/catalog/planner';
import { useTranslation } from '../../i18n/index.ts';
import { Row, Sheet, SheetList, Text } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';

/** What the steps make beyond the lists' needs. */
export function LeftoverSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('plan');
  const { book, labels, openSheet } = usePlanScreen();
  const leftovers = listLeftovers(usePlan());
  return (
    <Sheet variant="tall" title={t('sections.leftover')} onClose={onClose}>
      {leftovers.length === 0 && <Text color="muted">{t('noLeftovers')}</Text>}
      <SheetList<ResourceAmount>
        recycleItems
        data={leftovers}
        keyExtractor={({ resourceId }) => resourceId}
        estimatedItemSize={60}
        renderItem={({ item: { resourceId, amount } }) => (
          <Row
            testID="plan-leftover"
            title={labels.getResourceName(resourceId)}
            subtitle={labels.formatAmount(resourceId, amount)}
            leading={<ResourceSlot book={book} resourceId={resourceId} />}
            onPress={() => openSheet({ kind: 'choice', resourceId })}
          />
        )}
      />
    </Sheet>
  );
}
