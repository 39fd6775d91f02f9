import {
  findStep,
  getStepYield,
  listChanceOutputs,
  type ChanceOutput,
  type PlanStep,
} from '@village-planner/catalog/planner';
import { parseAmount, parseTarget } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Heading,
  ItemIcon,
  ItemSlot,
  Sheet,
  TextField,
  useSubmit,
} from '../../ui/index.ts';
import { QUANTITY_INPUT_PROPS } from '../items/quantity-input-props.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { useLogRuns } from './use-log-runs.ts';

interface RunFormProps {
  initialRunCount: number;
  onClose: () => void;
}

function RunForm({ step, initialRunCount, onClose }: RunFormProps & { step: PlanStep }) {
  const { t } = useTranslation(['plan', 'common']);
  const { catalog, labels } = usePlanScreen();
  const { getAmountErrorMessage } = useInputErrors();
  const saveRuns = useLogRuns(step);
  const [runText, setRunText] = useState(String(initialRunCount));
  /** An output that is absent here follows the number of runs. */
  const [typedTexts, setTypedTexts] = useState<Record<string, string>>({});
  const parsedRuns = parseTarget(runText);
  const runCount = parsedRuns.ok ? parsedRuns.value : initialRunCount;

  function createField({ resourceId, role, amount }: ChanceOutput) {
    const item = labels.getResourceName(resourceId);
    const label = role === 'remainder' ? t('runs.remainder', { item }) : item;
    const text = typedTexts[resourceId] ?? String(amount);
    const parsed = parseAmount(text, catalog.getStackSize(resourceId));
    if (!parsed.ok)
      return { resourceId, label, text, amount, error: getAmountErrorMessage(parsed.reason) };
    const input = step.inputs.find((candidate) => candidate.resourceId === resourceId);
    const maxAmount = role === 'remainder' && input ? input.amount * runCount : Infinity;
    const error = parsed.value > maxAmount ? t('runs.tooMany', { amount: maxAmount }) : undefined;
    return { resourceId, label, text, amount: parsed.value, error };
  }

  // A by-product of which less than one is expected is not asked for.
  const fields = listChanceOutputs(step, runCount)
    .filter(({ role, amount }) => role !== 'byProduct' || amount > 0)
    .map(createField);
  const isValid = parsedRuns.ok && fields.every(({ error }) => error === undefined);
  const { submit, hasSubmitted } = useSubmit(
    () =>
      isValid &&
      saveRuns(
        runCount,
        Object.fromEntries(fields.map(({ resourceId, amount }) => [resourceId, amount])),
      ),
    onClose,
  );
  const isYieldKnown = !fields.some(({ resourceId }) => resourceId === step.productId);

  return (
    <Sheet
      title={labels.getResourceName(step.productId)}
      subtitle={labels.translateName(step.recipe.process)}
      leading={<ItemSlot itemId={step.productId} />}
      footer={<Button label={t('common:save')} onPress={submit} />}
      onClose={onClose}
    >
      <TextField
        selectTextOnFocus
        inputMode="numeric"
        label={t('runs.label')}
        hint={isYieldKnown ? t('runs.yield', { amount: getStepYield(step, runCount) }) : undefined}
        error={
          hasSubmitted && !parsedRuns.ok ? getAmountErrorMessage(parsedRuns.reason) : undefined
        }
        value={runText}
        onChangeText={setRunText}
        onSubmitEditing={submit}
      />
      {fields.length > 0 && (
        <Heading level={3} variant="headline">
          {t('runs.question')}
        </Heading>
      )}
      {fields.map(({ resourceId, label, text, error }) => (
        <TextField
          key={resourceId}
          {...QUANTITY_INPUT_PROPS}
          selectTextOnFocus
          label={label}
          leading={<ItemIcon itemId={resourceId} size={24} />}
          error={hasSubmitted ? error : undefined}
          value={text}
          onChangeText={(nextText) => setTypedTexts({ ...typedTexts, [resourceId]: nextText })}
          onSubmitEditing={submit}
        />
      ))}
    </Sheet>
  );
}

/** Logs any number of runs, and asks what came out of a step with a chance. */
export function RunSheet({ stepKey, ...props }: RunFormProps & { stepKey: string }) {
  const plan = usePlan();
  // The sheet stays open if a friend finishes the step meanwhile.
  const [step] = useState(() => findStep(plan, stepKey));
  return step && <RunForm {...props} step={step} />;
}
