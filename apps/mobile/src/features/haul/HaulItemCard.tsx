import { STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Icon,
  IconButton,
  ItemSlot,
  Row,
  spacing,
  Text,
  useWindowMetrics,
} from '../../ui/index.ts';
import { useQuantityErrorMessage } from '../import/use-quantity-error.ts';
import { listLargeAmounts } from '../log/quick-amounts.ts';
import type { SplitShare } from './haul-split.ts';
import { ShareRow } from './ShareRow.tsx';
import type { HaulContext } from './use-haul-context.ts';
import type { HaulForm, HaulRow } from './use-haul-form.ts';

const SLOT_SIZE = 36;
const MAX_PURPOSE_COUNT = 2;
/** In text-scaled points. A narrower window has no room to indent the shares. */
const MIN_INDENTED_WIDTH = 360;

interface AddButtonsProps {
  itemName: string;
  stackSize: number;
  onAdd: (amount: number) => void;
  onRemove: () => void;
}

function AddButtons({ itemName, stackSize, onAdd, onRemove }: AddButtonsProps) {
  const { t } = useTranslation('storage');
  const increments = listLargeAmounts(stackSize * STACKS_PER_SHULKER_BOX);
  return (
    <View style={styles.buttons}>
      {increments.map(({ amount, label }) => (
        <Button
          key={label}
          isRepeatable
          variant="tinted"
          size="compact"
          label={label}
          aria-label={`${label}, ${itemName}`}
          onPress={() => onAdd(amount)}
          style={styles.addButton}
        />
      ))}
      <IconButton icon={X} label={t('haul.remove', { item: itemName })} onPress={onRemove} />
    </View>
  );
}

interface HaulItemCardProps {
  itemId: string;
  row: HaulRow;
  form: HaulForm;
  context: HaulContext;
  /** Shows the buttons that add to the amount, and also the shares that are 0. */
  isExpanded: boolean;
  onToggle: () => void;
  onSubmit: (() => void) | undefined;
}

/** One item of a haul, and where its amount goes. */
export function HaulItemCard({
  itemId,
  row,
  form,
  context: { catalog, lists, purposes },
  isExpanded,
  onToggle,
  onSubmit,
}: HaulItemCardProps) {
  const { t } = useTranslation('storage');
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { width, fontScale } = useWindowMetrics();
  const getQuantityErrorMessage = useQuantityErrorMessage();
  const { amount, split } = row;
  const itemName = catalog.getName(itemId, language);
  const unreadText = row.entries.flatMap(({ note }) => note || []).join(', ');

  function describeProblem(): string | undefined {
    if (amount === 'empty') return undefined;
    if (typeof amount === 'string') return getQuantityErrorMessage(amount);
    if (!split || split.sum === amount) return undefined;
    return t('haul.problems.unevenSplit', { sum: split.sum, amount });
  }

  function describeShare({ listId, completesLine }: SplitShare): string | undefined {
    if (listId !== null) return completesLine ? t('haul.completesLine') : undefined;
    const goalIds = purposes?.getPurpose(itemId).goalItemIds.slice(0, MAX_PURPOSE_COUNT) ?? [];
    const items = goalIds.map((goalId) => catalog.getName(goalId, language)).join(', ');
    return items === '' ? undefined : t('haul.purpose', { items });
  }

  const problem = describeProblem();
  const visibleShares = split?.shares.filter(
    (share) => isExpanded || share.amount > 0 || share.text !== undefined,
  );
  return (
    <View testID="haul-item" style={styles.card}>
      <Row
        aria-expanded={isExpanded}
        title={itemName}
        subtitle={amount === 'empty' ? t('haul.problems.noAmount') : undefined}
        leading={<ItemSlot itemId={itemId} size={SLOT_SIZE} />}
        trailing={
          <View style={styles.total}>
            <Text variant="number" maxFontSizeMultiplier={1.3}>
              {typeof amount === 'number' && `+${formatNumber(amount)}`}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="muted" />
          </View>
        }
        onPress={onToggle}
        style={styles.header}
      />
      {isExpanded && (
        <AddButtons
          itemName={itemName}
          stackSize={catalog.getStackSize(itemId)}
          onAdd={(addedAmount) => form.addAmount(row, addedAmount)}
          onRemove={() => form.removeItem(row)}
        />
      )}
      <View style={[styles.shares, width / fontScale >= MIN_INDENTED_WIDTH && styles.indented]}>
        {visibleShares?.map((share) => (
          <ShareRow
            key={share.listId ?? 'storage'}
            share={share}
            itemName={itemName}
            destination={lists.find(({ id }) => id === share.listId)?.name ?? t('title')}
            caption={describeShare(share)}
            onChangeText={(text) => form.setShareText(row, share.listId, text)}
            onSubmit={onSubmit}
          />
        ))}
        {problem !== undefined && (
          <Text role="alert" variant="label" color="danger">
            {problem}
          </Text>
        )}
        {unreadText !== '' && (
          <Text variant="label" color="warning">
            {t('haul.unread', { text: unreadText })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  // As high as with a subtitle, so that the first tap on a button below does not move it.
  header: { minHeight: 56, paddingHorizontal: 0 },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingBottom: spacing.sm },
  addButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
  shares: { gap: spacing.xs },
  indented: { paddingLeft: SLOT_SIZE + spacing.md },
});
