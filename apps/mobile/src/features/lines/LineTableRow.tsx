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
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLine } from '../../data/store/queries/lines.ts';
import { useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  Icon,
  ItemSlot,
  ProgressBar,
  radii,
  sizes,
  spacing,
  TableRow,
  Text,
  Touchable,
} from '../../ui/index.ts';
import type { LineSortKey } from '../filter/line-filters.ts';
import { AvailabilityBadge } from '../items/AvailabilityBadge.tsx';
import { JobBadges } from '../jobs/JobBadges.tsx';
import { getLineSubject } from '../jobs/job-subjects.ts';
import { InlineAmountField } from '../log/InlineAmountField.tsx';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { ShortAmount } from '../log/ShortAmount.tsx';
import { useAmountTexts } from '../log/use-amount-texts.ts';
import { SelectionContext, useListContext } from './list-context.ts';

export type LineColumnKey = LineSortKey | 'log';

/** Opens the line's menu or, during a selection, selects the line. */
function ItemCell({ lineId, itemId, name }: { lineId: string; itemId: string; name: string }) {
  const styles = useStyles();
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

function HaveCell({ line, name }: { line: MaterialLine; name: string }) {
  const styles = useStyles();
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const { formatFraction } = useAmountTexts();
  const { openLineSheet } = useListContext();
  return (
    <Touchable
      testID="line-amount"
      aria-label={t('enterAmount', { fraction: formatFraction(line), item: name })}
      onPress={() => openLineSheet('amount', line.id)}
      style={styles.haveButton}
    >
      <Text isTabular variant="label">
        {formatNumber(Math.min(line.have, line.target))}
      </Text>
    </Touchable>
  );
}

function StacksText({ line }: { line: MaterialLine }) {
  const { t } = useTranslation('logging');
  const stackSize = useListContext().catalog.getStackSize(line.itemId);
  const remaining = getRemaining(line);
  if (remaining === 0) {
    return (
      <Text variant="caption" color="accent">
        {getSurplus(line) > 0 ? t('extra', { count: getSurplus(line) }) : t('complete')}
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
  onStopEditing: () => void;
}

export function LineTableRow({ lineId, isEditing, onStopEditing, ...rowProps }: LineTableRowProps) {
  const styles = useStyles();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { world, catalog, actions } = useListContext();
  const line = useQuery(observeMaterialLine, lineId);
  if (!line) return null;
  const { itemId } = line;
  const name = catalog.getName(itemId, language);
  return (
    <TableRow<LineColumnKey>
      {...rowProps}
      testID="material-line"
      cells={{
        item: <ItemCell lineId={lineId} itemId={itemId} name={name} />,
        // A string cell would be truncated, which a number must never be.
        need: <Text variant="cell">{formatNumber(line.target)}</Text>,
        have: <HaveCell line={line} name={name} />,
        left: <Text variant="cell">{formatNumber(getRemaining(line))}</Text>,
        stacks: (
          <View style={styles.fill}>
            <StacksText line={line} />
            <ProgressBar fraction={line.have / line.target} />
          </View>
        ),
        who: <JobBadges worldId={world.id} subject={getLineSubject(line)} />,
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
            stackSize={catalog.getStackSize(itemId)}
            onLog={(entry) => actions.logAmount(itemId, name, entry)}
            onClose={onStopEditing}
          />
        ) : (
          <QuickButtons
            size="dense"
            itemName={name}
            isComplete={isComplete(line)}
            onLog={(entry) => void actions.logAmount(itemId, name, entry)}
          />
        ),
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.tableControl,
    borderRadius: radii.sm,
  },
  fill: { flex: 1 },
  // Two lines fit in a row's height.
  wrappedText: { lineHeight: 16 },
  haveButton: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.tableControl,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
}));
