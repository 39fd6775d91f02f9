import { getRemaining, STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  Icon,
  IconButton,
  ItemSlot,
  ProgressBar,
  radii,
  spacing,
  Text,
  Touchable,
  useHasTables,
  useWindowMetrics,
} from '../../ui/index.ts';
import { AmountButton } from '../log/AmountButton.tsx';
import { QuickButtons } from '../log/QuickButtons.tsx';
import { ShortAmount } from '../log/ShortAmount.tsx';
import type { AmountRowProps } from './amount-row-props.ts';
import { AmountTableRow } from './AmountTableRow.tsx';

/** Wide enough for "26 st 63" and "9 sb 26 st 63", so that logging does not change how the name wraps. */
const AMOUNT_WIDTHS = { stacks: 58, shulkerBoxes: 86 };
const MAX_FONT_SCALE = 1.3;
/** Below this width, in text-scaled points, the amount goes under the name. */
const MIN_SINGLE_LINE_WIDTH = 300;

function getShulkerBoxAmount({ target, stackSize }: AmountRowProps): number | undefined {
  const amount = stackSize * STACKS_PER_SHULKER_BOX;
  return target >= amount ? amount : undefined;
}

function RemainingAmount(props: AmountRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const remaining = getRemaining(props);
  const minWidth = AMOUNT_WIDTHS[getShulkerBoxAmount(props) ? 'shulkerBoxes' : 'stacks'];
  if (remaining === 0) {
    return (
      <View accessible role="img" aria-label={t('complete')} style={[styles.amount, { minWidth }]}>
        <Icon icon={CircleCheck} color="accent" />
      </View>
    );
  }
  return (
    <View style={[styles.amount, { minWidth }]}>
      <Text testID="plan-amount" variant="number" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatNumber(remaining)}
      </Text>
      <ShortAmount
        amount={remaining}
        stackSize={props.stackSize}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      />
    </View>
  );
}

function RowControls(props: AmountRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const { name, have, target, details, onLog, onOpenAmount, onOpenMenu } = props;
  // The details never shrink while the row is open, so that finishing it moves no row below.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View style={styles.controls}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <ProgressBar fraction={have < target ? have / target : 1} />
        </View>
        <AmountButton have={have} target={target} itemName={name} onPress={onOpenAmount} />
        <IconButton icon={Ellipsis} label={t('moreAbout', { item: name })} onPress={onOpenMenu} />
      </View>
      <QuickButtons
        size="stretched"
        itemName={name}
        isComplete={have >= target}
        shulkerBoxAmount={getShulkerBoxAmount(props)}
        onLog={(entry) => void onLog(entry)}
      />
      <View
        style={[styles.details, { minHeight }]}
        onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
      >
        {details}
      </View>
    </View>
  );
}

function ExpandableRow(props: AmountRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowMetrics();
  const { testID, itemId, name, caption, marks, badges, position, isOpen, onToggle } = props;
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const amount = (
    <View style={[styles.line, styles.trailing]}>
      {badges}
      <RemainingAmount {...props} />
    </View>
  );
  return (
    <View role="group" aria-label={name} testID={testID} style={[styles.frame, styles[position]]}>
      <Touchable aria-expanded={isOpen} onPress={() => onToggle(itemId)} style={styles.summary}>
        <ItemSlot itemId={itemId} size={38} />
        <View style={styles.fill}>
          <View style={styles.title}>
            <Text variant="headline" style={styles.name}>
              {name}
            </Text>
            {marks}
          </View>
          {caption !== '' && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
          {isStacked && amount}
        </View>
        {!isStacked && amount}
      </Touchable>
      {isOpen && <RowControls key={itemId} {...props} />}
    </View>
  );
}

/** A row of Gather or Items. */
export function AmountRow(props: AmountRowProps) {
  return useHasTables() ? <AmountTableRow {...props} /> : <ExpandableRow {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderColor: colors.sunken, backgroundColor: colors.card },
  only: { borderRadius: radii.lg },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  middle: { borderTopWidth: 1 },
  last: { borderTopWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  trailing: { justifyContent: 'flex-end', gap: spacing.xxs },
  amount: { alignItems: 'flex-end' },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  details: { marginTop: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
