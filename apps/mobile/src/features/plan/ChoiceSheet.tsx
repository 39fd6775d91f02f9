import {
  createSourceChoice,
  findProducer,
  GATHER_SOURCE,
  getSource,
  listMemberSelections,
  listUsableRecipes,
  selectMember,
  type MemberSelection,
} from '@village-planner/catalog/planner';
import {
  getExpectedYield,
  hasChanceYield,
  isItemId,
  type Recipe,
  type RecipeInput,
} from '@village-planner/catalog/recipes';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  ItemSlot,
  Notice,
  RadioRow,
  Row,
  SectionLabel,
  Sheet,
  SheetList,
} from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { MemberSheet } from './MemberSheet.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { usePlanChoices } from './use-plan-choices.ts';

interface RecipeOptionProps {
  recipe: Recipe;
  resourceId: string;
  isDefault: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function RecipeOption({ recipe, resourceId, isDefault, isSelected, onPress }: RecipeOptionProps) {
  const { t } = useTranslation('plan');
  const { labels } = usePlanScreen();
  const { settings } = usePlan().graph;
  const { numerator, denominator } = getExpectedYield(recipe, resourceId);
  const amount = labels.formatAmount(resourceId, numerator / denominator);
  const variant = recipe.outputs.find((output) => output.resourceId === resourceId)?.variant;

  function formatInput(input: RecipeInput): string {
    const inputId = selectMember(settings, recipe, input.ingredient);
    return `${labels.getResourceName(inputId)}\u00a0${labels.formatAmount(inputId, input.amount)}`;
  }

  return (
    <RadioRow
      title={recipe.inputs.map(formatInput).join(', ')}
      subtitle={joinDetails(
        isDefault && t('choice.default'),
        labels.translateName(recipe.process),
        t(hasChanceYield(recipe, resourceId) ? 'choice.makesAbout' : 'choice.makes', { amount }),
        variant && labels.translateName(variant),
      )}
      leading={<ItemSlot itemId={recipe.process.iconItemId} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

function MemberRows({
  resourceId,
  onOpen,
}: {
  resourceId: string;
  onOpen: (selection: MemberSelection) => void;
}) {
  const { t } = useTranslation('plan');
  const { book, labels } = usePlanScreen();
  const selections = listMemberSelections(usePlan(), resourceId);
  if (selections.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('choice.members')}</SectionLabel>
      {selections.map((selection) => (
        <Row
          key={selection.ingredient.key}
          hasChevron
          title={labels.getResourceName(selection.memberId)}
          subtitle={joinDetails(
            t('purpose.ingredient', { goals: labels.getResourceName(selection.productId) }),
            t('alternatives', { count: selection.ingredient.members.length - 1 }),
          )}
          leading={<ResourceSlot book={book} resourceId={selection.memberId} />}
          onPress={() => onOpen(selection)}
        />
      ))}
    </>
  );
}

/** Chooses a resource's recipe, another member of its tags, or to gather it. */
export function ChoiceSheet({ resourceId, onClose }: { resourceId: string; onClose: () => void }) {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const { worldId, book, labels, preferStonecutter } = usePlanScreen();
  const plan = usePlan();
  const { saveChoice } = usePlanChoices(onClose);
  const [openSelection, setOpenSelection] = useState<MemberSelection | null>(null);

  const { recipe: currentRecipe, defaultRecipe, isCycleBreak } = getSource(plan, resourceId);
  // An item that is only a tool or fuel is never crafted, so a recipe for it would change nothing.
  const hasSource = findProducer(plan.graph, resourceId) !== undefined;
  const otherRecipes = listUsableRecipes(book, resourceId).filter(
    (recipe) => recipe !== defaultRecipe,
  );
  const recipes = defaultRecipe ? [defaultRecipe, ...otherRecipes] : otherRecipes;

  /** The default is stored as no choice, so that it keeps following the stonecutter switch. */
  function chooseRecipe(recipe: Recipe | undefined): void {
    const source = recipe?.id ?? GATHER_SOURCE;
    void saveChoice(createSourceChoice(resourceId, recipe === defaultRecipe ? null : source));
  }

  const header = (
    <>
      {isCycleBreak && <Notice tone="warning" icon={Repeat} message={t('choice.cycle')} />}
      {!hasSource && <Notice message={t('choice.notPlanned')} />}
      <MemberRows resourceId={resourceId} onOpen={setOpenSelection} />
      {hasSource && (
        <>
          <SectionLabel>{t('choice.source')}</SectionLabel>
          <RadioRow
            title={t('choice.gather')}
            subtitle={defaultRecipe ? undefined : t('choice.default')}
            leading={<ItemSlot itemId="minecraft:iron_pickaxe" />}
            isSelected={currentRecipe === undefined}
            onPress={() => chooseRecipe(undefined)}
          />
        </>
      )}
    </>
  );

  return (
    <Sheet
      variant="tall"
      title={labels.getResourceName(resourceId)}
      subtitle={t('choice.scope')}
      leading={<ResourceSlot book={book} resourceId={resourceId} />}
      footer={
        isItemId(resourceId) && (
          <Button
            variant="outline"
            label={t('choice.viewItem')}
            onPress={() => navigation.push('ItemDetail', { itemId: resourceId, worldId })}
          />
        )
      }
      onClose={onClose}
    >
      <SheetList<Recipe>
        recycleItems
        data={hasSource ? recipes : []}
        extraData={currentRecipe}
        keyExtractor={(recipe) => recipe.id}
        estimatedItemSize={64}
        ListHeaderComponent={header}
        renderItem={({ item: recipe }) => (
          <RecipeOption
            recipe={recipe}
            resourceId={resourceId}
            isDefault={recipe === defaultRecipe}
            isSelected={recipe === currentRecipe}
            onPress={() => chooseRecipe(recipe)}
          />
        )}
      />
      {openSelection && (
        <MemberSheet
          selection={openSelection}
          onSaved={onClose}
          onClose={() => setOpenSelection(null)}
        />
      )}
    </Sheet>
  );
}
