import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { Card, createStyles, radii, sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { usePlanScreen } from './plan-context.ts';

/** Wide enough for "99,999", so that logging does not change how the name beside it wraps. */
const AMOUNT_MIN_WIDTH = 80;

interface PlanCardProps {
  testID: string;
  resourceId: string;
  caption: string;
  amount: ReactNode;
  children?: ReactNode;
}

/** A resource's name, which opens its choices, with an amount beside it and details below. */
export function PlanCard({ testID, resourceId, caption, amount, children }: PlanCardProps) {
  const styles = useStyles();
  const { book, labels, isCompact, openChoiceSheet } = usePlanScreen();
  const name = labels.getResourceName(resourceId);
  return (
    <Card
      role="group"
      aria-label={name}
      testID={testID}
      style={isCompact ? styles.compactCard : styles.card}
    >
      <View style={styles.summary}>
        <Touchable onPress={() => openChoiceSheet(resourceId)} style={styles.resource}>
          <ResourceSlot book={book} resourceId={resourceId} size={isCompact ? 33 : 44} />
          <View style={styles.texts}>
            <Text variant="headline">{name}</Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          </View>
        </Touchable>
        {amount}
      </View>
      {children}
    </Card>
  );
}

interface AmountPillProps {
  amount: number;
  itemName: string;
  onPress: () => void;
}

export function AmountPill({ amount, itemName, onPress }: AmountPillProps) {
  const styles = useStyles();
  const { t } = useTranslation('plan');
  const amountText = useFormatters().formatNumber(amount);
  return (
    <Touchable
      testID="plan-amount"
      aria-label={t('toGather', { amount: amountText, item: itemName })}
      onPress={onPress}
      style={styles.pill}
    >
      <Text variant="number" color={amount > 0 ? 'text' : 'muted'} maxFontSizeMultiplier={1.5}>
        {amountText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginBottom: 10 },
  compactCard: {
    marginBottom: spacing.xs,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  resource: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  texts: { flex: 1 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: AMOUNT_MIN_WIDTH,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.sunken,
  },
}));
