import { getItemAmounts, type Plan } from '@village-planner/catalog/planner';
import { getRemaining, type LineAmounts } from '@village-planner/domain';
import type { ReactNode } from 'react';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import type { RowState } from './amount-row-props.ts';
import { AmountList } from './AmountList.tsx';
import { AmountRow } from './AmountRow.tsx';
import { DetailText } from './MaterialDetails.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { PlanChips } from './PlanChips.tsx';
import { PlanEmptyState } from './PlanEmptyState.tsx';
import { useItemNotes } from './use-item-notes.ts';
import { useListNames } from './use-list-names.ts';
import { useLogItem } from './use-log-item.ts';
import { usePlanRows } from './use-plan-rows.ts';

const MAX_NAMED_LIST_COUNT = 2;

function ItemDetails({ itemId }: { itemId: string }) {
  const { t } = useTranslation('plan');
  const { formatShares } = useListNames(usePlanScreen().world.id);
  const getNote = useItemNotes();
  const { linesByItemId, spare } = usePlan();
  const shares = (linesByItemId.get(itemId) ?? []).map((line) => ({
    listId: line.listId,
    amount: getRemaining(line),
  }));
  const amount = spare.get(itemId) ?? 0;
  return (
    <DetailText>
      {joinDetails(formatShares(shares), amount > 0 && t('spare', { amount }), getNote(itemId))}
    </DetailText>
  );
}

function ItemAmountRow(props: RowState & LineAmounts & { itemId: string; caption: string }) {
  const { catalog, labels, openSheet } = usePlanScreen();
  const { itemId } = props;
  const logEntry = useLogItem(itemId);
  return (
    <AmountRow
      {...props}
      testID="item-total"
      name={labels.getResourceName(itemId)}
      stackSize={catalog.getStackSize(itemId)}
      details={<ItemDetails itemId={itemId} />}
      onLog={logEntry}
      onOpenAmount={() => openSheet({ kind: 'itemAmount', resourceId: itemId })}
      onOpenMenu={() => openSheet({ kind: 'item', resourceId: itemId })}
    />
  );
}

interface ItemRowProps extends RowState {
  itemId: string;
  getCaption: (plan: Plan, itemId: string) => string;
}

function ItemRow({ getCaption, ...props }: ItemRowProps) {
  const plan = usePlan();
  const { have, target } = getItemAmounts(plan, props.itemId);
  return (
    <ItemAmountRow
      {...props}
      caption={getCaption(plan, props.itemId)}
      have={have}
      target={target}
    />
  );
}

/** The lines of several lists, summed by item. */
export function ItemsView({ filterText, firstChip }: { filterText: string; firstChip: ReactNode }) {
  const { t } = useTranslation('plan');
  const { getListName } = useListNames(usePlanScreen().world.id);
  const rows = usePlanRows('items', filterText);

  const getCaption = ({ linesByItemId }: Plan, itemId: string) => {
    const lines = linesByItemId.get(itemId) ?? [];
    return lines.length > MAX_NAMED_LIST_COUNT
      ? t('village.listCount', { count: lines.length })
      : lines.map(({ listId }) => getListName(listId)).join(', ');
  };

  return (
    <>
      <PlanChips>{firstChip}</PlanChips>
      {rows.length === 0 ? (
        <PlanEmptyState reason={filterText === '' ? 'items' : 'noMatch'} />
      ) : (
        <AmountList
          label={t('village.views.items')}
          sections={[{ key: 'items', rows }]}
          scrollResetKey={filterText}
          getAmounts={getItemAmounts}
          renderRow={(row, state) => (
            <ItemRow {...state} itemId={row.resourceId} getCaption={getCaption} />
          )}
        />
      )}
    </>
  );
}
