import { isComplete, type MaterialLine } from '@village-planner/domain';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLine } from '../../data/store/queries/lines.ts';
import { useLanguage } from '../../i18n/index.ts';
import { createStyles, ItemSlot, radii, sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { AvailabilityBadge } from '../items/AvailabilityBadge.tsx';
import { ControlsLayout } from '../log/ControlsLayout.tsx';
import { QuickButtons } from '../log/QuickButtons.tsx';
import {
  LineAmountButton,
  LineAmountsContext,
  LineProgressBar,
  LineStatus,
} from './LineAmounts.tsx';
import { LineMenuButton, LineNote } from './LineAnnotations.tsx';
import { useListContext } from './list-context.ts';
import { SwipeToDelete } from './SwipeToDelete.tsx';

interface MaterialRowProps {
  lineId: string;
  isCollapsed: boolean;
}

interface MaterialCardProps extends MaterialRowProps, Pick<MaterialLine, 'itemId' | 'note'> {
  isLineComplete: boolean;
}

function MaterialCard({ lineId, isCollapsed, itemId, note, isLineComplete }: MaterialCardProps) {
  const styles = useStyles();
  const language = useLanguage();
  const { world, catalog, isCompact, actions, openLineSheet } = useListContext();
  const name = catalog.getName(itemId, language);
  const availability = catalog.getAvailability(itemId, world);
  const isBrief = isCompact || isCollapsed;
  const menuButton = <LineMenuButton lineId={lineId} name={name} />;
  const details = (
    <>
      <LineStatus stackSize={catalog.getStackSize(itemId)} isBrief={isBrief} />
      {availability !== 'available' && <AvailabilityBadge availability={availability} />}
      {note !== '' && <LineNote note={note} />}
    </>
  );
  const quickButtons = (
    <QuickButtons
      itemName={name}
      isComplete={isLineComplete}
      onLog={(entry) => void actions.logAmount(itemId, name, entry)}
    >
      {menuButton}
    </QuickButtons>
  );

  return (
    <SwipeToDelete
      marginBottom={isCompact ? spacing.xs : CARD_SPACING}
      onDelete={() => actions.removeLine(itemId, name)}
    >
      <View
        role="group"
        aria-label={name}
        testID="material-line"
        style={[styles.card, isCompact && styles.compactCard]}
      >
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
          <LineAmountButton
            itemName={name}
            onPress={() => openLineSheet('amount', lineId)}
            style={!isBrief && styles.amountAboveDetails}
          />
          {isBrief && menuButton}
        </View>
        {!isBrief && <View style={styles.details}>{details}</View>}
        {!isBrief && <ControlsLayout progress={<LineProgressBar />} buttons={quickButtons} />}
      </View>
    </SwipeToDelete>
  );
}

export function MaterialRow({ lineId, isCollapsed }: MaterialRowProps) {
  const line = useQuery(observeMaterialLine, lineId);
  if (!line) return null;
  const { have, target } = line;
  return (
    <LineAmountsContext value={{ have, target }}>
      <MaterialCard
        lineId={lineId}
        isCollapsed={isCollapsed}
        itemId={line.itemId}
        note={line.note}
        isLineComplete={isComplete(line)}
      />
    </LineAmountsContext>
  );
}

const CARD_SPACING = 10;
/** The details overlap the summary's last line, so that they also get the width under the amount. */
const DETAILS_OVERLAP = 18;

const useStyles = createStyles(({ colors }) => ({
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
  amountAboveDetails: { alignSelf: 'flex-start', marginTop: -11, marginBottom: 11 },
  details: {
    gap: spacing.xxs,
    marginTop: -DETAILS_OVERLAP - spacing.sm,
    marginLeft: 44 + spacing.md,
    pointerEvents: 'none',
  },
}));
