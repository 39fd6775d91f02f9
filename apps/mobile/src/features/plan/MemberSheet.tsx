import { createMemberChoice, type MemberSelection } from '@village-planner/catalog/planner';
import { useTranslation } from '../../i18n/index.ts';
import { RadioRow, Sheet, SheetList } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { usePlanScreen } from './plan-context.ts';
import { usePlanChoices } from './use-plan-choices.ts';

interface MemberSheetProps {
  selection: MemberSelection;
  onSaved: () => void;
  onClose: () => void;
}

/** Chooses which member of a tag the world's plans use. */
export function MemberSheet({
  selection: { ingredient, productId },
  onSaved,
  onClose,
}: MemberSheetProps) {
  const { t } = useTranslation('plan');
  const { book, labels } = usePlanScreen();
  const { choices, saveChoice } = usePlanChoices(onSaved);
  const storedId = choices.memberByIngredientKey.get(ingredient.key);
  const chosenId = ingredient.members.find((memberId) => memberId === storedId);
  const chooseMember = (memberId: string | null) =>
    void saveChoice(createMemberChoice(ingredient.key, memberId));

  return (
    <Sheet
      variant="tall"
      title={t('purpose.ingredient', { goals: labels.getResourceName(productId) })}
      subtitle={t('choice.scope')}
      onClose={onClose}
    >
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
            onPress={() => chooseMember(null)}
          />
        }
        renderItem={({ item: memberId }) => (
          <RadioRow
            title={labels.getResourceName(memberId)}
            leading={<ResourceSlot book={book} resourceId={memberId} />}
            isSelected={memberId === chosenId}
            onPress={() => chooseMember(memberId)}
          />
        )}
      />
    </Sheet>
  );
}
