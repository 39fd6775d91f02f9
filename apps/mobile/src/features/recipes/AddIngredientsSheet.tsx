import { getCatalogVersion } from '@village-planner/catalog/items';
import {
  calculateIngredients,
  isItemId,
  restrictMembers,
  type MemberChoices,
  type Recipe,
} from '@village-planner/catalog/recipes';
import { LIMITS } from '@village-planner/domain';
import { parseTarget } from '@village-planner/domain/validation';
import { useState } from 'react';
import { joinDetails, useFormatters, useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, Notice, Sheet, useSubmit } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { AmountField } from '../log/AmountField.tsx';
import { ListPicker } from '../request/ListPicker.tsx';
import { listRequiredPackIds } from '../request/required-packs.ts';
import { useListPicker } from '../request/use-list-picker.ts';
import { createIngredientRequests } from './ingredient-requests.ts';
import { IngredientPreview } from './IngredientPreview.tsx';
import type { RecipeView } from './recipe-view.ts';

interface AddIngredientsSheetProps {
  view: RecipeView;
  recipe: Recipe;
  itemId: string;
  /** Undefined: the player picks the world too. */
  worldId: string | undefined;
  onClose: () => void;
}

export function AddIngredientsSheet({
  view,
  recipe,
  itemId,
  worldId,
  onClose,
}: AddIngredientsSheetProps) {
  const { t } = useTranslation('itemDetail');
  const { formatNumber } = useFormatters();
  const { getAmountErrorMessage } = useInputErrors();
  const { book, items, labels } = view;
  const picker = useListPicker(worldId);
  const { world } = picker;
  const initialText = String(recipe.outputs.find((output) => output.resourceId === itemId)?.amount);
  const [countText, setCountText] = useState(initialText);
  const [choices, setChoices] = useState<MemberChoices>({});

  // From the Catalog tab, the recipe offers members of packs that the picked world may lack.
  const worldRecipe = restrictMembers(
    recipe,
    (id) => !world || !isItemId(id) || items.getAvailability(id, world) === 'available',
  );
  const stackSize = items.getStackSize(itemId);
  const count = parseTarget(countText, stackSize);
  const totals = calculateIngredients(worldRecipe, itemId, count.ok ? count.value : 1, choices);
  const requests = createIngredientRequests(totals, picker.getTarget);
  const additions = requests.filter(({ amount }) => amount > 0);

  function findError(): string | undefined {
    if (!count.ok) return getAmountErrorMessage(count.reason);
    const excess = requests.find(
      ({ amount, currentTarget }) => currentTarget + amount > LIMITS.amount,
    );
    return (
      excess &&
      t('add.tooMany', { max: LIMITS.amount, name: labels.getResourceName(excess.itemId) })
    );
  }

  const error = findError();
  const canSubmit = world !== undefined && error === undefined && additions.length > 0;
  const { submit } = useSubmit(
    () => canSubmit && picker.addItems(additions, 'ingredients'),
    onClose,
  );

  return (
    <Sheet
      title={t('add.title')}
      subtitle={joinDetails(labels.getResourceName(itemId), labels.translateName(recipe.process))}
      leading={<ResourceSlot book={book} resourceId={itemId} />}
      footer={<Button label={t('add.submit')} disabled={!canSubmit} onPress={submit} />}
      onClose={onClose}
    >
      <AmountField
        label={t('add.count')}
        text={countText}
        stackSize={stackSize}
        // Enter submits, so the list is named where the keyboard cannot cover it.
        hint={joinDetails(
          t(totals.isApproximate ? 'add.approximateRuns' : 'add.runs', {
            count: totals.runCount,
            amount: formatNumber(totals.outputCount),
          }),
          world && t('add.destination', { list: picker.list?.name ?? picker.newListName }),
        )}
        error={error}
        onChangeText={setCountText}
        onSubmit={submit}
      />
      <ListPicker
        picker={picker}
        newWorldPresets={{
          gameVersion: book.gameVersion,
          enabledPacks: listRequiredPackIds([{ itemId }, ...requests], recipe.packId),
        }}
      />
      <IngredientPreview
        view={view}
        totals={totals}
        world={world}
        requests={requests}
        onChoose={(key, memberId) => setChoices({ ...choices, [key]: memberId })}
      />
      {additions.length === 0 && <Notice message={t('add.noItems')} />}
      {world && getCatalogVersion(world.gameVersion) !== getCatalogVersion(book.gameVersion) && (
        <Notice
          tone="warning"
          message={t('add.otherVersion', {
            version: book.gameVersion,
            world: world.name,
            worldVersion: world.gameVersion,
          })}
        />
      )}
    </Sheet>
  );
}
