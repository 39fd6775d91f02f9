import type { InputPart, StepDetails, StepInput } from '@village-planner/catalog/planner';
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

/** A step's inputs, fuel and tools with what is spare of them, and its by-products. */
export function StepResources({ details }: { details: StepDetails }) {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormatters();
  const { labels } = usePlanScreen();

  function renderInput(
    { resourceId, amount, availableAmount, isImplied, variant }: InputPart & Partial<StepInput>,
    isKept: boolean,
  ) {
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
          isImplied
            ? labels.formatAmount(resourceId, amount)
            : `${formatNumber(availableAmount)}/${formatNumber(amount)}`
        }
        isCovered={availableAmount === amount}
      />
    );
  }

  return (
    <View style={styles.lines}>
      {details.inputs.map((input) => renderInput(input, false))}
      {details.fuel && renderInput(details.fuel, false)}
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
