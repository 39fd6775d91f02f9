import { WOOD_INGREDIENT_KEY } from '@village-planner/catalog/planner';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import { useState } from 'react';
import { useResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { ItemSlot, Row } from '../../ui/index.ts';
import { MemberSheet } from './MemberSheet.tsx';
import { useChoices } from './use-choices.ts';

interface WoodRowProps {
  worldId: string;
  /** Undefined while it loads. The row already shows, so that nothing moves under a finger. */
  book: RecipeBook | undefined;
  onSaved?: () => void;
}

/** Shows and changes the wood for recipes that take any. */
export function WoodRow({ worldId, book, onSaved }: WoodRowProps) {
  const { t } = useTranslation('plan');
  const labels = useResourceLabels(book);
  const [isOpen, setIsOpen] = useState(false);
  const storedId = useChoices(worldId).choices.memberByIngredientKey.get(WOOD_INGREDIENT_KEY);
  const planks = book?.defaults.findRecipe('minecraft:crafting_table')?.inputs[0]?.ingredient;
  const chosenId = planks ? planks.members.find((memberId) => memberId === storedId) : storedId;
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Row
        hasChevron
        title={t('habits.wood')}
        subtitle={joinDetails(
          chosenId ? labels.getResourceName(chosenId) : t('choice.automatic'),
          t('habits.woodHint'),
        )}
        leading={<ItemSlot itemId={chosenId ?? 'minecraft:oak_log'} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && book && planks && (
        <MemberSheet
          worldId={worldId}
          book={book}
          ingredient={planks}
          title={t('habits.wood')}
          onSaved={onSaved ?? closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
