import { createUndoOps, type Op, type OpInput } from '@village-planner/domain';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { removeCraft, sumUsedInputs } from './craft-inputs.ts';

/** A toast has room for no more. */
const MAX_NAMED_INPUT_COUNT = 3;

/**
 * Returns a function that makes a change of entries on lines. If they use up spare items, its toast
 * names those and offers to keep them.
 */
export function useEntryChange(worldId: string) {
  const { t } = useTranslation('logging');
  const catalog = useItemCatalog();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const saveChange = useSaveChange(worldId);

  return (ops: readonly OpInput[], description: string) => {
    const inputTexts = [...sumUsedInputs(ops)].map(
      ([itemId, amount]) =>
        `${formatNumber(amount)} ${catalog?.getName(itemId, language) ?? itemId}`,
    );
    if (inputTexts.length === 0) return { ops, description };

    const inputs =
      inputTexts.length > MAX_NAMED_INPUT_COUNT
        ? t('inputs.more', {
            inputs: inputTexts.slice(0, MAX_NAMED_INPUT_COUNT).join(', '),
            amount: inputTexts.length - MAX_NAMED_INPUT_COUNT,
          })
        : inputTexts.join(', ');
    const keepInputs = (savedOps: readonly Op[]) =>
      void saveChange({
        ops: [...createUndoOps(savedOps), ...ops.map(removeCraft)],
        description: joinDetails(description, t('inputs.kept')),
      });
    return {
      ops,
      description,
      action: {
        message: t('inputs.used', { inputs }),
        label: t('inputs.keep'),
        onPress: keepInputs,
      },
    };
  };
}
