import {
  createSourceChoice,
  findProducer,
  GATHER_SOURCE,
  getSource,
  listMemberSelections,
  listUsableRecipes,
  selectMember,
  WOOD_INGREDIENT_KEY,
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
  ItemSlot,
  Notice,
  RadioRow,
  Row,
  SectionLabel,
  Sheet,
  SheetList,
  SwitchRow,
} from '../../ui/index.ts';
import { MemberSheet } from '../habits/MemberSheet.tsx';
import { useChoices } from '../habits/use-choices.ts';
import { WoodRow } from '../habits/WoodRow.tsx';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { ViewItemButton } from './ViewItemButton.tsx';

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

interface MemberRowsProps {
  resourceId: string;
  onOpen: (selection: MemberSelection) => void;
  onSaved: () => void;
}

function MemberRows({ resourceId, onOpen, onSaved }: MemberRowsProps) {
  const { t } = useTranslation('plan');
  const { world, book, labels } = usePlanScreen();
  const allSelections = listMemberSelections(usePlan(), resourceId);
  const isWooden = [resourceId, ...allSelections.map(({ memberId }) => memberId)].some(
    (itemId) => book.defaults.findWood(itemId) !== undefined,
  );
  const selections = allSelections.filter(
    ({ ingredient }) => ingredient.key !== WOOD_INGREDIENT_KEY,
  );
  if (!isWooden && selections.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('choice.members')}</SectionLabel>
      {isWooden && <WoodRow worldId={world.id} book={book} onSaved={onSaved} />}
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
  const { world, book, labels } = usePlanScreen();
  const plan = usePlan();
  const { saveChoice, saveFarm } = useChoices(world.id);
  const name = labels.getResourceName(resourceId);
  const [openSelection, setOpenSelection] = useState<MemberSelection | null>(null);

  const {
    recipe: currentRecipe,
    defaultRecipe,
    isCycleBreak,
    isFarmed,
  } = getSource(plan, resourceId);
  // An item that is only a tool or fuel is never crafted, so a recipe for it would change nothing.
  const hasSource = findProducer(plan.graph, resourceId) !== undefined;
  const otherRecipes = listUsableRecipes(book, resourceId).filter(
    (recipe) => recipe !== defaultRecipe,
  );
  const recipes = defaultRecipe ? [defaultRecipe, ...otherRecipes] : otherRecipes;

  /** The default is stored as no choice, so that it keeps following the stonecutter switch. */
  async function chooseRecipe(recipe: Recipe | undefined): Promise<void> {
    const source = recipe?.id ?? GATHER_SOURCE;
    const entry = createSourceChoice(resourceId, recipe === defaultRecipe ? null : source);
    const choice = recipe ? labels.translateName(recipe.process) : t('choice.gather');
    if (await saveChoice(entry, { subject: name, choice })) onClose();
  }

  const header = (
    <>
      {isCycleBreak && <Notice tone="warning" icon={Repeat} message={t('choice.cycle')} />}
      {!hasSource && <Notice message={t('choice.notPlanned')} />}
      <MemberRows resourceId={resourceId} onOpen={setOpenSelection} onSaved={onClose} />
      {hasSource && <SectionLabel>{t('choice.source')}</SectionLabel>}
      {hasSource && isItemId(resourceId) && (
        <SwitchRow
          title={t('habits.farm', { item: name })}
          leading={<ItemSlot itemId="minecraft:hopper" />}
          isChecked={isFarmed}
          onChange={(hasFarm) => void saveFarm(resourceId, name, hasFarm)}
        />
      )}
      {hasSource && !isFarmed && (
        <RadioRow
          title={t('choice.gather')}
          subtitle={defaultRecipe ? undefined : t('choice.default')}
          leading={<ItemSlot itemId="minecraft:iron_pickaxe" />}
          isSelected={currentRecipe === undefined}
          onPress={() => void chooseRecipe(undefined)}
        />
      )}
    </>
  );

  return (
    <Sheet
      variant="tall"
      title={name}
      subtitle={t('choice.scope')}
      leading={<ResourceSlot book={book} resourceId={resourceId} />}
      footer={<ViewItemButton resourceId={resourceId} />}
      onClose={onClose}
    >
      <SheetList<Recipe>
        recycleItems
        data={hasSource && !isFarmed ? recipes : []}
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
            onPress={() => void chooseRecipe(recipe)}
          />
        )}
      />
      {openSelection && (
        <MemberSheet
          worldId={world.id}
          book={book}
          ingredient={openSelection.ingredient}
          title={t('purpose.ingredient', {
            goals: labels.getResourceName(openSelection.productId),
          })}
          onSaved={onClose}
          onClose={() => setOpenSelection(null)}
        />
      )}
    </Sheet>
  );
}
