import { getRemaining, type LineAmounts } from '@village-planner/domain';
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
import { getShulkerBoxAmount, type AmountRowProps } from './amount-row-props.ts';
import { AmountTableRow } from './AmountTableRow.tsx';
import { ItemBadges } from './ItemBadges.tsx';

/** Amounts reserve the width of their longest value, so that logging does not change how text wraps. */
const DIGIT_WIDTH = 12;
const STACK_TEXT_WIDTHS = { stacks: 56, shulkerBoxes: 86 };
const MAX_FONT_SCALE = 1.3;
/** Below this width, in text-scaled points, the amounts get a line of their own. */
const MIN_TWO_COLUMN_WIDTH = 330;

function RemainingAmount({ have, target }: LineAmounts) {
  const styles = useStyles();
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const minWidth = formatNumber(target).length * DIGIT_WIDTH;
  if (have >= target) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('complete')}
        style={[styles.completeMark, { minWidth }]}
      >
        <Icon icon={CircleCheck} size={21} color="accent" />
      </View>
    );
  }
  return (
    <Text
      testID="plan-amount"
      variant="number"
      align="right"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.amount, { minWidth }]}
    >
      {formatNumber(target - have)}
    </Text>
  );
}

function RowTexts(props: AmountRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowMetrics();
  const { itemId, name, caption, marks, have, target, stackSize } = props;
  const hasColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const minWidth = STACK_TEXT_WIDTHS[getShulkerBoxAmount(props) ? 'shulkerBoxes' : 'stacks'];
  const title = (
    <View style={[styles.inline, hasColumns && styles.fill]}>
      <Text variant="headline" style={styles.name}>
        {name}
      </Text>
      {marks}
    </View>
  );
  const subtitle = (
    <Text variant="caption" color="muted" style={hasColumns && styles.fill}>
      {caption}
    </Text>
  );
  const amount = (
    <View style={[styles.inline, styles.trailing]}>
      <ItemBadges itemId={itemId} />
      <RemainingAmount have={have} target={target} />
    </View>
  );
  const stacks = target >= stackSize && (
    <View style={{ minWidth }}>
      <ShortAmount
        amount={getRemaining(props)}
        stackSize={stackSize}
        align={hasColumns ? 'right' : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      />
    </View>
  );
  if (!hasColumns) {
    return (
      <View style={styles.fill}>
        {title}
        {subtitle}
        <View style={styles.amounts}>
          {stacks}
          {amount}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      <View style={styles.columns}>
        {title}
        {amount}
      </View>
      <View style={styles.columns}>
        {subtitle}
        {stacks}
      </View>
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
  const { testID, itemId, name, position, isOpen, onToggle } = props;
  return (
    <View role="group" aria-label={name} testID={testID} style={[styles.frame, styles[position]]}>
      <Touchable aria-expanded={isOpen} onPress={() => onToggle(itemId)} style={styles.summary}>
        <ItemSlot itemId={itemId} size={38} />
        <RowTexts {...props} />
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
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  trailing: { marginLeft: 'auto' },
  amount: { lineHeight: 21 },
  completeMark: { alignItems: 'flex-end' },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  details: { marginTop: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
