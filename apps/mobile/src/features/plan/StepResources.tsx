import type { StepDetails, StepInput } from '@village-planner/catalog/planner';
import { isItemId } from '@village-planner/catalog/recipes';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { spacing, Text } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { usePlanScreen } from './plan-context.ts';

interface ResourceLineProps {
  resourceId: string;
  label: string;
  amountText: string;
  isCovered?: boolean;
}

function ResourceLine({ resourceId, label, amountText, isCovered = false }: ResourceLineProps) {
  const { book } = usePlanScreen();
  return (
    <View testID="step-resource" style={styles.line}>
      <ResourceSlot book={book} resourceId={resourceId} size={28} />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text
        isTabular
        variant="label"
        color={isCovered ? 'accent' : 'muted'}
        align="right"
        style={styles.amount}
      >
        {amountText}
      </Text>
    </View>
  );
}

/** A step's inputs and tools with the available stock, and its by-products. */
export function StepResources({ details }: { details: StepDetails }) {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const { labels } = usePlanScreen();

  function renderInput(
    { resourceId, amount, availableAmount, variant }: StepInput,
    isKept: boolean,
  ) {
    const isItem = isItemId(resourceId);
    return (
      <ResourceLine
        key={resourceId}
        resourceId={resourceId}
        label={joinDetails(
          labels.getResourceName(resourceId),
          variant && labels.translateName(variant),
          isKept && t('step.kept'),
        )}
        amountText={
          isItem
            ? `${formatNumber(availableAmount)}/${formatNumber(amount)}`
            : labels.formatAmount(resourceId, amount)
        }
        isCovered={isItem && availableAmount === amount}
      />
    );
  }

  return (
    <View style={styles.lines}>
      {details.inputs.map((input) => renderInput(input, false))}
      {details.tools.map((tool) => renderInput(tool, true))}
      {details.byProducts.map(({ resourceId, amount }) => (
        <ResourceLine
          key={resourceId}
          resourceId={resourceId}
          label={t('step.byProduct', { item: labels.getResourceName(resourceId) })}
          amountText={labels.formatAmount(resourceId, amount)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, fontSize: 14 },
  // A steady width keeps the label's wrapping, and so the row's height, the same while logging.
  amount: { minWidth: 88 },
});
