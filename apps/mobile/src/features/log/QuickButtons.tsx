import type { LogEntry } from '@village-planner/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { createStyles, Icon, radii, sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { CompletionMark } from './CompletionMark.tsx';
import { listLargeAmounts, QUICK_AMOUNTS } from './quick-amounts.ts';

const MAX_FONT_SCALE = 1.5;
const MAX_DONE_LABEL_FONT_SCALE = 1.2;
const DENSE_BUTTON_WIDTH = Math.max(38, sizes.tableControl);
/** The width of the four `dense` buttons. */
export const DENSE_BUTTONS_WIDTH = 4 * DENSE_BUTTON_WIDTH + 3 * spacing.xs;
/** The words take two lines, except in a table's row. */
const LABELED_DONE_WIDTHS = { compact: 46, stretched: 46, dense: 80 };
/** What `hasDoneLabel` adds to `DENSE_BUTTONS_WIDTH`. */
export const DONE_LABEL_EXTRA_WIDTH = LABELED_DONE_WIDTHS.dense - DENSE_BUTTON_WIDTH;

interface QuickButtonsProps {
  itemName: string;
  /** Replaces Mark done with a check mark of the same size, so that no button moves. */
  isComplete: boolean;
  /** `compact` shares a line with text, `stretched` fills a line, and `dense` fits a table's row. */
  size?: 'compact' | 'stretched' | 'dense';
  /** Shows Mark done as words instead of an icon. */
  hasDoneLabel?: boolean;
  /** Adds a "+1 sb" button that logs this amount. */
  shulkerBoxAmount?: number;
  onLog: (entry: LogEntry) => void;
  /** A trailing control. */
  children?: ReactNode;
}

export function QuickButtons({
  itemName,
  isComplete,
  size = 'compact',
  hasDoneLabel = false,
  shulkerBoxAmount,
  onLog,
  children,
}: QuickButtonsProps) {
  const styles = useStyles();
  const { t } = useTranslation('logging');
  const labeledStyle = hasDoneLabel && { width: LABELED_DONE_WIDTHS[size] };
  const amounts = shulkerBoxAmount
    ? listLargeAmounts(shulkerBoxAmount, size === 'dense')
    : QUICK_AMOUNTS;
  return (
    <View style={styles.row}>
      {amounts.map(({ amount, label }) => (
        <Touchable
          key={label}
          isRepeatable
          aria-label={`${label}, ${itemName}`}
          onPress={() => onLog({ mode: 'collected', amount })}
          style={[styles.button, styles[size], styles.amountButton]}
        >
          <Text
            variant={size === 'dense' ? 'label' : 'headline'}
            color="accent"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
      <View style={[styles.completionArea, styles[size], labeledStyle]}>
        <CompletionMark itemName={itemName} isComplete={isComplete} />
        {!isComplete && (
          <Touchable
            aria-label={`${t('markDone')}, ${itemName}`}
            onPress={() => onLog({ mode: 'done' })}
            style={[styles.button, styles[size], styles.doneButton]}
          >
            {hasDoneLabel ? (
              <Text
                variant="caption"
                align="center"
                maxFontSizeMultiplier={MAX_DONE_LABEL_FONT_SCALE}
                style={styles.doneLabel}
              >
                {t('markDone')}
              </Text>
            ) : (
              <Icon icon={Check} size={size === 'dense' ? 16 : 20} />
            )}
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  compact: { minWidth: 46, minHeight: sizes.touchTarget, borderRadius: radii.md },
  stretched: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
  dense: { minWidth: DENSE_BUTTON_WIDTH, minHeight: sizes.tableControl, borderRadius: radii.sm },
  amountButton: { backgroundColor: colors.accentTint },
  completionArea: { justifyContent: 'center' },
  doneLabel: { fontSize: 12, fontWeight: '600', lineHeight: 14 },
  doneButton: {
    paddingHorizontal: 0,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
