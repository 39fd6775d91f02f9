import {
  getRemaining,
  getSurplus,
  isComplete,
  splitAmount,
  type MaterialLine,
} from '@village-planner/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLine } from '../../data/store/queries/lines.ts';
import { useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Icon,
  ItemSlot,
  ProgressBar,
  radii,
  sizes,
  TableRow,
  Text,
  Touchable,
} from '../../ui/index.ts';
import type { LineSortKey } from '../filter/line-filters.ts';
import { AvailabilityBadge } from '../items/AvailabilityBadge.tsx';
import { JobBadges } from '../jobs/JobBadges.tsx';
import { getLineSubject } from '../jobs/job-subjects.ts';
import { JobShares } from '../jobs/JobShares.tsx';
import { AmountButton } from '../log/AmountButton.tsx';
import { InlineAmountField } from '../log/InlineAmountField.tsx';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { ShortAmount } from '../log/ShortAmount.tsx';
import { SelectionContext, useListContext } from './list-context.ts';

export type LineColumnKey = LineSortKey | 'log';

/** Opens the line's menu or, during a selection, selects the line. */
function ItemCell({ lineId, itemId, name }: { lineId: string; itemId: string; name: string }) {
  const { t } = useTranslation('lists');
  const { world, catalog, openLineSheet, toggleSelection } = useListContext();
  const isSelected = use(SelectionContext)?.has(lineId);
  const content = (
    <>
      <ItemSlot itemId={itemId} size={26} />
      <View style={styles.fill}>
        <Text variant="label" style={styles.wrappedText}>
          {name}
        </Text>
        <AvailabilityBadge availability={catalog.getAvailability(itemId, world)} />
      </View>
    </>
  );
  return isSelected === undefined ? (
    <Touchable
      aria-label={t('line.options', { name })}
      onPress={() => openLineSheet('menu', lineId)}
      onLongPress={() => openLineSheet('target', lineId)}
      style={styles.item}
    >
      {content}
      <Icon icon={Ellipsis} size={16} color="muted" />
    </Touchable>
  ) : (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => toggleSelection(lineId)}
      style={styles.item}
    >
      <Icon
        icon={isSelected ? SquareCheck : Square}
        size={16}
        color={isSelected ? 'accent' : 'muted'}
      />
      {content}
    </Touchable>
  );
}

function RemainingText({ line }: { line: MaterialLine }) {
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const surplus = getSurplus(line);
  return surplus > 0 ? (
    <Text variant="caption" color="accent" align="right" style={[styles.fill, styles.wrappedText]}>
      {t('extra', { count: surplus })}
    </Text>
  ) : (
    <Text variant="cell">{formatNumber(getRemaining(line))}</Text>
  );
}

function StacksText({ line }: { line: MaterialLine }) {
  const { t } = useTranslation('logging');
  const stackSize = useListContext().catalog.getStackSize(line.itemId);
  const remaining = getRemaining(line);
  if (remaining === 0) {
    return (
      <Text variant="caption" color="accent">
        {t('complete')}
      </Text>
    );
  }
  if (splitAmount(remaining, stackSize).items < remaining) {
    return <ShortAmount amount={remaining} stackSize={stackSize} />;
  }
  return (
    <Text variant="caption" color="muted">
      {remaining}
    </Text>
  );
}

interface LineTableRowProps {
  lineId: string;
  isActive: boolean;
  /** Shows the amount field in place of the quick buttons. */
  isEditing: boolean;
  isLast: boolean;
  hasDoneLabel: boolean;
  onStopEditing: () => void;
}

export function LineTableRow({
  lineId,
  isEditing,
  hasDoneLabel,
  onStopEditing,
  ...rowProps
}: LineTableRowProps) {
  const language = useLanguage();
  const { world, catalog, actions, openLineSheet } = useListContext();
  const line = useQuery(observeMaterialLine, lineId);
  if (!line) return null;
  const { itemId } = line;
  const name = catalog.getName(itemId, language);
  const stackSize = catalog.getStackSize(itemId);
  const jobProps = { worldId: world.id, subject: getLineSubject(line) };
  return (
    <TableRow<LineColumnKey>
      {...rowProps}
      testID="material-line"
      cells={{
        item: (
          <View style={styles.fill}>
            <ItemCell lineId={lineId} itemId={itemId} name={name} />
            {world.shared && (
              <JobShares {...jobProps} neededAmount={getRemaining(line)} stackSize={stackSize} />
            )}
          </View>
        ),
        have: (
          <AmountButton
            isDense
            have={line.have}
            target={line.target}
            itemName={name}
            onPress={() => openLineSheet('amount', lineId)}
          />
        ),
        left: <RemainingText line={line} />,
        stacks: (
          <View style={styles.fill}>
            <StacksText line={line} />
            <ProgressBar fraction={line.have / line.target} />
          </View>
        ),
        who: <JobBadges {...jobProps} />,
        note: line.note !== '' && (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={2}
            style={[styles.fill, styles.wrappedText]}
          >
            {line.note}
          </Text>
        ),
        log: isEditing ? (
          <InlineAmountField
            itemName={name}
            stackSize={stackSize}
            onLog={(entry) => actions.logAmount(itemId, name, entry)}
            onClose={onStopEditing}
          />
        ) : (
          <QuickButtons
            size="dense"
            hasDoneLabel={hasDoneLabel}
            itemName={name}
            isComplete={isComplete(line)}
            onLog={(entry) => void actions.logAmount(itemId, name, entry)}
          />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.tableControl,
    borderRadius: radii.sm,
  },
  fill: { flex: 1 },
  // Two lines fit in a row's height.
  wrappedText: { lineHeight: 16 },
});
