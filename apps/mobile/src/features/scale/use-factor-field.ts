import { LIMITS } from '@village-planner/domain';
import { parseTarget } from '@village-planner/domain/validation';
import { useState } from 'react';
import {
  getMaxScaleFactor,
  scaleTarget,
  type ScaleOperation,
} from '../../data/commands/scale-list.ts';
import { useLiveMaterialLines } from '../../data/store/hooks/use-live-lines.ts';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';

/** `factor` is null while the field is invalid. */
export function useFactorField(listId: string, operation: ScaleOperation, initialText: string) {
  const { t } = useTranslation('lists');
  const { getAmountErrorMessage } = useInputErrors();
  const lines = useLiveMaterialLines(listId);
  const [text, setText] = useState(initialText);
  const parsed = parseTarget(text);
  const maxFactor = operation === 'divide' ? LIMITS.amount : getMaxScaleFactor(lines ?? []);
  const factor = parsed.ok && parsed.value <= maxFactor ? parsed.value : null;
  const sumTargets = (scaleFactor: number) =>
    (lines ?? []).reduce((sum, { target }) => sum + scaleTarget(target, operation, scaleFactor), 0);
  const errorMessage = parsed.ok
    ? t('scale.tooLarge', { max: maxFactor, limit: LIMITS.amount })
    : getAmountErrorMessage(parsed.reason);
  const fieldProps = {
    label: t(`scale.${operation}.factor`),
    hint: t('scale.preview', { before: sumTargets(1), after: sumTargets(factor ?? 1) }),
    error: factor === null ? errorMessage : null,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    value: text,
    onChangeText: setText,
  } as const;
  return { lines, factor, fieldProps };
}
