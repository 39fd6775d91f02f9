import {
  getRemaining,
  isComplete,
  STACKS_PER_SHULKER_BOX,
  type MaterialLine,
} from '@village-planner/domain';
import { View } from 'react-native';
import { joinDetails, useFormatters, useLanguage } from '../../i18n/index.ts';
import { observeMaterialLines } from '../../store/queries/lines.ts';
import { useQuerySelector, useStore } from '../../store/use-query.ts';
import {
  createStyles,
  ItemSlot,
  ProgressBar,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsWide,
} from '../../ui/index.ts';
import { AmountButton, QuickButtons, useAmountTexts } from '../logging/index.ts';
import { AvailabilityBadge } from './AvailabilityBadge.tsx';
import { LineMenuButton, LineNote } from './LineAnnotations.tsx';
import { useListContext } from './list-context.ts';
import { SwipeToDelete } from './SwipeToDelete';

function LineStatus({ line, isBrief }: { line: MaterialLine; isBrief: boolean }) {
  const { catalog } = useListContext();
  const isWide = useIsWide();
  const { formatStacks } = useFormatters();
  const { formatStatus } = useAmountTexts();
  const stackSize = catalog.getStackSize(line.itemId);
  const status = formatStatus(line);
  const stacks = isBrief ? null : formatStacks(getRemaining(line), stackSize);
  // The line count depends on the target alone, so that logging never changes the row's height.
  const hasTwoLines = !isBrief && !isWide && line.target > stackSize * STACKS_PER_SHULKER_BOX;
  return (
    <Text variant="caption" color="muted">
      {hasTwoLines ? `${status}\n${stacks ?? '\u00a0'}` : joinDetails(status, stacks)}
    </Text>
  );
}

interface MaterialRowProps {
  lineId: string;
  isCollapsed: boolean;
}

/** No callback here depends on `line`, so that an entry redraws only the amounts and the bar. */
function MaterialCard({
  lineId,
  isCollapsed,
  itemId,
  name,
}: MaterialRowProps & { itemId: string; name: string }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { world, listId, catalog, isCompact, actions, openLineSheet } = useListContext();
  const line = useQuerySelector(observeMaterialLines(useStore(), listId), (lines) =>
    lines.get(lineId),
  );
  if (!line) return null;

  const availability = catalog.getAvailability(itemId, world);
  const isBrief = isCompact || isCollapsed;
  const menuButton = <LineMenuButton lineId={lineId} claimedBy={line.claimedBy} name={name} />;
  const details = (
    <>
      <LineStatus line={line} isBrief={isBrief} />
      {availability !== 'available' && <AvailabilityBadge availability={availability} />}
      {line.note !== '' && <LineNote note={line.note} />}
    </>
  );

  return (
    <View
      role="group"
      aria-label={name}
      testID="material-line"
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <View>
        <View style={[styles.summary, isBrief && styles.briefSummary]}>
          <Touchable
            onPress={() => openLineSheet('menu', lineId)}
            onLongPress={() => openLineSheet('target', lineId)}
            style={styles.item}
          >
            <ItemSlot itemId={itemId} size={isCompact ? 33 : 44} />
            <View style={[styles.texts, !isBrief && styles.textsAboveDetails]}>
              <Text variant="headline">{name}</Text>
              {isBrief && details}
            </View>
          </Touchable>
          <View style={!isBrief && styles.amountAboveDetails}>
            <AmountButton
              have={line.have}
              target={line.target}
              itemName={name}
              onPress={() => openLineSheet('amount', lineId)}
            />
          </View>
          {isBrief && menuButton}
        </View>
        {!isBrief && <View style={styles.details}>{details}</View>}
      </View>
      {!isBrief && (
        <View style={isWide ? styles.wideControls : styles.controls}>
          <View style={isWide && styles.half}>
            <ProgressBar fraction={line.have / line.target} />
          </View>
          <View style={isWide && styles.wideButtons}>
            <QuickButtons
              itemName={name}
              isComplete={isComplete(line)}
              onLog={(entry) => void actions.logAmount(itemId, name, entry)}
            >
              {menuButton}
            </QuickButtons>
          </View>
        </View>
      )}
    </View>
  );
}

export function MaterialRow({ lineId, isCollapsed }: MaterialRowProps) {
  const styles = useStyles();
  const language = useLanguage();
  const { listId, catalog, isCompact, actions } = useListContext();
  const itemId = useQuerySelector(
    observeMaterialLines(useStore(), listId),
    (lines) => lines.get(lineId)?.itemId,
  );
  if (itemId === undefined) return null;

  const name = catalog.getName(itemId, language);
  return (
    <View style={isCompact ? styles.compactSpacing : styles.spacing}>
      <SwipeToDelete onDelete={() => actions.removeLine(itemId, name)}>
        <MaterialCard lineId={lineId} isCollapsed={isCollapsed} itemId={itemId} name={name} />
      </SwipeToDelete>
    </View>
  );
}

/** The details overlap the summary's last line, so that they also get the width under the amount. */
const DETAILS_OVERLAP = 18;

const useStyles = createStyles(({ colors }) => ({
  spacing: { paddingBottom: 10 },
  compactSpacing: { paddingBottom: spacing.xs },
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  compactCard: { paddingVertical: spacing.xs, borderRadius: radii.md },
  summary: { flexDirection: 'row', gap: spacing.xs },
  briefSummary: { alignItems: 'center', gap: 0, marginRight: -spacing.sm },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  texts: { flex: 1 },
  textsAboveDetails: { paddingBottom: DETAILS_OVERLAP },
  amountAboveDetails: { marginTop: -11, paddingBottom: 11 },
  details: {
    gap: spacing.xxs,
    marginTop: -DETAILS_OVERLAP,
    marginLeft: 44 + spacing.md,
    pointerEvents: 'none',
  },
  controls: { gap: spacing.sm },
  wideControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  half: { flex: 1 },
  wideButtons: { width: 340 },
}));
