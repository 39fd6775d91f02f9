import { isComplete, type MaterialLine } from '@village-planner/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLine } from '../../data/store/queries/lines.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Icon,
  ItemSlot,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowMetrics,
  type RowPosition,
} from '../../ui/index.ts';
import { AvailabilityBadge } from '../items/AvailabilityBadge.tsx';
import { JobBadges } from '../jobs/JobBadges.tsx';
import { QuickButtons } from '../log/QuickButtons.tsx';
import {
  LineAmountButton,
  LineAmountsContext,
  LineProgressBar,
  LineStatus,
} from './LineAmounts.tsx';
import { LineFrame } from './LineFrame.tsx';
import { LineNote } from './LineNote.tsx';
import { LineJobShares } from './LineJobShares.tsx';
import { useListContext } from './list-context.ts';

/** In text-scaled points. A narrower window has no room for the status beside the buttons. */
const MIN_SHARED_LINE_WIDTH = 350;
/** With less room for the item, the amount wraps below it. */
const MIN_ITEM_WIDTH = 130;

interface MaterialRowProps {
  lineId: string;
  isCollapsed: boolean;
  position: RowPosition;
}

interface MaterialLayoutProps extends MaterialRowProps, Pick<MaterialLine, 'itemId' | 'note'> {
  isLineComplete: boolean;
}

function MaterialLayout({
  lineId,
  isCollapsed,
  position,
  itemId,
  note,
  isLineComplete,
}: MaterialLayoutProps) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  const { width, fontScale } = useWindowMetrics();
  const { world, listId, catalog, actions, openLineSheet } = useListContext();
  const name = catalog.getName(itemId, language);
  const availability = catalog.getAvailability(itemId, world);
  const isStacked = width / fontScale < MIN_SHARED_LINE_WIDTH;
  const status = <LineStatus stackSize={catalog.getStackSize(itemId)} />;

  return (
    <LineFrame
      name={name}
      position={position}
      testID="material-line"
      onDelete={() => actions.removeLine(itemId, name)}
    >
      <View style={styles.summary}>
        <Touchable
          aria-label={t('line.options', { name })}
          onPress={() => openLineSheet('menu', lineId)}
          onLongPress={() => openLineSheet('target', lineId)}
          style={[styles.item, { minWidth: MIN_ITEM_WIDTH * Math.min(fontScale, 2) }]}
        >
          <ItemSlot itemId={itemId} size={33} />
          <View style={styles.texts}>
            <View style={styles.title}>
              <Text variant="headline" style={styles.name}>
                {name}
              </Text>
              <Icon icon={Ellipsis} size={16} color="muted" />
            </View>
            <LineProgressBar />
          </View>
        </Touchable>
        <LineAmountButton itemName={name} onPress={() => openLineSheet('amount', lineId)} />
      </View>
      <View style={isStacked ? styles.stackedControls : styles.controls}>
        <View style={[styles.statusArea, !isStacked && styles.fill]}>
          {!isCollapsed && (
            <JobBadges worldId={world.id} subject={{ listId, itemId, taskId: null }} />
          )}
          <View style={[styles.fill, isStacked && styles.inlineStatus]}>{status}</View>
        </View>
        {!isCollapsed && (
          <QuickButtons
            itemName={name}
            isComplete={isLineComplete}
            size={isStacked ? 'stretched' : 'compact'}
            hasDoneLabel
            onLog={(entry) => void actions.logAmount(itemId, name, entry)}
          />
        )}
      </View>
      {world.shared && <LineJobShares itemId={itemId} />}
      {(availability !== 'available' || note !== '') && (
        <View style={styles.annotations}>
          <AvailabilityBadge availability={availability} />
          {note !== '' && <LineNote note={note} />}
        </View>
      )}
    </LineFrame>
  );
}

export function MaterialRow(props: MaterialRowProps) {
  const line = useQuery(observeMaterialLine, props.lineId);
  if (!line) return null;
  const { have, target } = line;
  return (
    <LineAmountsContext value={{ have, target }}>
      <MaterialLayout
        {...props}
        itemId={line.itemId}
        note={line.note}
        isLineComplete={isComplete(line)}
      />
    </LineAmountsContext>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.xxs,
  },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 22 },
  // Two lines and the bar fit in one touch target's height.
  name: { flex: 1, minWidth: 0, lineHeight: 17 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: 6 },
  stackedControls: { gap: spacing.xs, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  statusArea: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xxs },
  inlineStatus: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fill: { flex: 1 },
  annotations: { gap: spacing.xxs, paddingLeft: spacing.xxs, paddingBottom: spacing.sm },
});
