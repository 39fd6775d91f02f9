import { getRemaining } from '@village-planner/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  Icon,
  ItemSlot,
  radii,
  sizes,
  spacing,
  TableRow,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { getUnclaimedAmount } from '../jobs/job-shares.ts';
import { getMaterialSubject } from '../jobs/job-subjects.ts';
import { useSubjectJobs } from '../jobs/use-subject-jobs.ts';
import { InlineAmountField } from '../log/InlineAmountField.tsx';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { ShortAmount } from '../log/ShortAmount.tsx';
import { getShulkerBoxAmount, type AmountRowProps } from './amount-row-props.ts';
import { ItemBadges } from './ItemBadges.tsx';
import { usePlanScreen } from './plan-context.ts';
import type { ColumnKey } from './use-amount-columns.ts';
import { useItemNotes } from './use-item-notes.ts';

/** The item's notes, after what its jobs leave unclaimed. */
function NoteCell({ itemId, remaining }: { itemId: string; remaining: number }) {
  const styles = useStyles();
  const { t } = useTranslation('group');
  const { formatNumber } = useFormatters();
  const getNote = useItemNotes();
  const jobs = useSubjectJobs(usePlanScreen().world.id, [getMaterialSubject(itemId)]);
  const unclaimedAmount = jobs.length > 0 ? getUnclaimedAmount(jobs, remaining) : 0;
  return (
    <Text variant="caption" color="muted" numberOfLines={2} style={[styles.note, styles.caption]}>
      {joinDetails(
        unclaimedAmount > 0 && t('jobs.unclaimedAmount', { amount: formatNumber(unclaimedAmount) }),
        getNote(itemId),
      )}
    </Text>
  );
}

function LogCell(props: AmountRowProps) {
  const { name, have, target, stackSize, isEditing, onLog, onStopEditing, onOpenMenu } = props;
  const styles = useStyles();
  const { t } = useTranslation('plan');
  if (isEditing) {
    return (
      <InlineAmountField
        itemName={name}
        stackSize={stackSize}
        onLog={onLog}
        onClose={onStopEditing}
      />
    );
  }
  return (
    <QuickButtons
      size="dense"
      itemName={name}
      isComplete={have >= target}
      shulkerBoxAmount={getShulkerBoxAmount(props)}
      onLog={(entry) => void onLog(entry)}
    >
      <Touchable
        aria-label={t('moreAbout', { item: name })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      >
        <Icon icon={Ellipsis} size={18} color="muted" />
      </Touchable>
    </QuickButtons>
  );
}

export function AmountTableRow(props: AmountRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const { testID, itemId, name, caption, have, target, stackSize, isActive, isLast } = props;
  const remaining = getRemaining({ have, target });
  const fraction = `${formatNumber(have)}/${formatNumber(target)}`;
  return (
    <TableRow<ColumnKey>
      testID={testID}
      isActive={isActive}
      isLast={isLast}
      cells={{
        item: (
          <>
            <ItemSlot itemId={itemId} size={26} />
            <View style={styles.texts}>
              <Text variant="label" style={styles.name}>
                {name}
              </Text>
              {caption !== '' && (
                <Text variant="caption" color="muted" numberOfLines={1} style={styles.caption}>
                  {caption}
                </Text>
              )}
            </View>
            {props.marks}
          </>
        ),
        need: formatNumber(target),
        have: (
          <Touchable
            aria-label={t('enterAmount', { fraction, item: name })}
            onPress={props.onOpenAmount}
            style={styles.haveButton}
          >
            <Text variant="cell">{formatNumber(have)}</Text>
          </Touchable>
        ),
        left: (
          <Text
            isTabular
            testID="plan-amount"
            variant="label"
            color={remaining > 0 ? 'text' : 'muted'}
          >
            {formatNumber(remaining)}
          </Text>
        ),
        stacks: <ShortAmount amount={remaining} stackSize={stackSize} />,
        who: <ItemBadges itemId={itemId} />,
        note: <NoteCell itemId={itemId} remaining={remaining} />,
        log: <LogCell {...props} />,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  texts: { flex: 1, paddingVertical: 1 },
  // Both lines fit in a row's minimum height.
  name: { fontSize: 13, lineHeight: 16 },
  caption: { fontSize: 11, lineHeight: 14 },
  // Reaches into the padding between the cells, so that "unclaimed" fits the narrowest column.
  note: { flex: 1, marginRight: -10 },
  haveButton: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.tableControl,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.sm,
  },
  menuButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tableControl,
    height: sizes.tableControl,
    borderRadius: radii.sm,
  },
}));
