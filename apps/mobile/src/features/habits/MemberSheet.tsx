import { createMemberChoice } from '@village-planner/catalog/planner';
import type { Ingredient, RecipeBook } from '@village-planner/catalog/recipes';
import { useResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { useTranslation } from '../../i18n/index.ts';
import { RadioRow, Sheet, SheetList } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { useChoices } from './use-choices.ts';

interface MemberSheetProps {
  worldId: string;
  book: RecipeBook;
  ingredient: Ingredient;
  title: string;
  onSaved: () => void;
  onClose: () => void;
}

/** Chooses which member of a tag the world's plans use. */
export function MemberSheet({
  worldId,
  book,
  ingredient,
  title,
  onSaved,
  onClose,
}: MemberSheetProps) {
  const { t } = useTranslation('plan');
  const labels = useResourceLabels(book);
  const { choices, saveChoice } = useChoices(worldId);
  const storedId = choices.memberByIngredientKey.get(ingredient.key);
  const chosenId = ingredient.members.find((memberId) => memberId === storedId);

  async function chooseMember(memberId: string | null): Promise<void> {
    const choice = memberId === null ? t('choice.automatic') : labels.getResourceName(memberId);
    if (await saveChoice(createMemberChoice(ingredient.key, memberId), { subject: title, choice }))
      onSaved();
  }

  return (
    <Sheet variant="tall" title={title} subtitle={t('choice.scope')} onClose={onClose}>
      <SheetList<string>
        recycleItems
        data={ingredient.members}
        extraData={chosenId}
        keyExtractor={(memberId) => memberId}
        estimatedItemSize={60}
        ListHeaderComponent={
          <RadioRow
            title={t('choice.automatic')}
            subtitle={t('choice.automaticHint')}
            isSelected={chosenId === undefined}
            onPress={() => void chooseMember(null)}
          />
        }
        renderItem={({ item: memberId }) => (
          <RadioRow
            title={labels.getResourceName(memberId)}
            leading={<ResourceSlot book={book} resourceId={memberId} />}
            isSelected={memberId === chosenId}
            onPress={() => void chooseMember(memberId)}
          />
        )}
      />
    </Sheet>
  );
}
