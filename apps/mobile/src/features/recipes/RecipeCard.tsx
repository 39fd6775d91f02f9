import type { DynamicRecipe, Recipe, RecipeInput } from '@village-planner/catalog/recipes';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Heading,
  ItemIcon,
  Notice,
  spacing,
  Text,
  Touchable,
  useIsWide,
} from '../../ui/index.ts';
import { describePack } from '../catalog/describe-pack.ts';
import { describeAlternatives } from './describe-alternatives.ts';
import type { RecipeView } from './recipe-view.ts';
import { RecipeDiagram } from './RecipeDiagram.tsx';
import { RecipeOutputs, RecipeRequirements, RecipeSteps } from './RecipeSections.tsx';
import { ResourceRow } from './ResourceRow.tsx';

const TICKS_PER_SECOND = 20;

interface CardFrameProps {
  view: RecipeView;
  recipe: Recipe | DynamicRecipe;
  duration?: string;
  children: ReactNode;
}

function CardFrame({ view, recipe, duration, children }: CardFrameProps) {
  const { translateName, findGameName, getResourceName } = view.labels;
  const { process } = recipe;
  const language = useLanguage();
  const title = translateName(process);
  const [stationItemId] = process.stationItemIds;
  const stationNames = process.stationItemIds.map(getResourceName).filter((name) => name !== title);
  const caption = joinDetails(findGameName(process), stationNames.join(' + '), duration);
  const icon = <ItemIcon itemId={process.iconItemId} size={32} />;

  return (
    <Card role="group" aria-label={title} testID="recipe-card" style={styles.card}>
      <View style={styles.header}>
        {stationItemId ? (
          <Touchable
            aria-label={getResourceName(stationItemId)}
            onPress={() => view.openResource(stationItemId)}
            style={styles.station}
          >
            {icon}
          </Touchable>
        ) : (
          <View style={styles.station}>{icon}</View>
        )}
        <View style={styles.titles}>
          <Heading variant="headline">{title}</Heading>
          <Text variant="caption" color="muted">
            {describePack(recipe.packId, view.book.gameVersion, language)}
          </Text>
          {caption ? (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

interface RecipeCardProps {
  view: RecipeView;
  recipe: Recipe;
}

function InputRow({ view, recipe, input }: RecipeCardProps & { input: RecipeInput }) {
  const { t } = useTranslation('itemDetail');
  const { ingredient, amount, isKept, variant } = input;
  const [resourceId] = ingredient.members;
  const alternativeCount = ingredient.members.length - 1;
  const containerId = view.book.getReturnedContainer(recipe, resourceId);
  return (
    <ResourceRow
      view={view}
      resourceId={resourceId}
      amount={amount}
      details={[
        variant && view.labels.translateName(variant),
        isKept && t('recipe.kept'),
        containerId && t('recipe.returns', { container: view.labels.getResourceName(containerId) }),
      ]}
      alternativesHint={alternativeCount > 0 && describeAlternatives(ingredient, t)}
      onPress={() =>
        alternativeCount > 0 ? view.showAlternatives(ingredient) : view.openResource(resourceId)
      }
    />
  );
}

function RecipeRows({ view, recipe }: RecipeCardProps) {
  const { t } = useTranslation('itemDetail');
  const { addIngredients } = view;
  // The diagram says all there is to say about one certain item.
  const hasOutputDetails = recipe.outputs.some(
    ({ resourceId, chance, variant }, index) =>
      index > 0 || chance.denominator > 1 || variant || view.book.getSubstance(resourceId),
  );
  return (
    <>
      {recipe.inputs.map((input, index) => (
        <InputRow key={index} view={view} recipe={recipe} input={input} />
      ))}
      {hasOutputDetails && <RecipeOutputs view={view} outputs={recipe.outputs} />}
      {addIngredients && (
        <Button
          label={t('recipe.add')}
          onPress={() => addIngredients(recipe)}
          style={styles.footer}
        />
      )}
    </>
  );
}

export function RecipeCard({ view, recipe }: RecipeCardProps) {
  const { t } = useTranslation('itemDetail');
  const { formatNumber } = useFormatters();
  const isWide = useIsWide();
  const { durationTicks, requirements, sequence } = recipe;
  const duration = durationTicks
    ? t('recipe.seconds', { seconds: formatNumber(durationTicks / TICKS_PER_SECOND) })
    : undefined;

  const overview = (
    <>
      <RecipeDiagram view={view} recipe={recipe} />
      {sequence && <RecipeSteps view={view} inputs={recipe.inputs} sequence={sequence} />}
      {requirements.length > 0 && <RecipeRequirements view={view} requirements={requirements} />}
    </>
  );
  const rows = <RecipeRows view={view} recipe={recipe} />;

  return (
    <CardFrame view={view} recipe={recipe} duration={duration}>
      {isWide ? (
        <View style={styles.columns}>
          <View style={styles.column}>{overview}</View>
          <View style={styles.column}>{rows}</View>
        </View>
      ) : (
        <>
          {overview}
          {rows}
        </>
      )}
    </CardFrame>
  );
}

export function DynamicRecipeCard({ view, recipe }: { view: RecipeView; recipe: DynamicRecipe }) {
  const { t } = useTranslation('itemDetail');
  return (
    <CardFrame view={view} recipe={recipe}>
      <Notice
        icon={Info}
        title={t('recipe.dynamic')}
        message={view.labels.translateName(recipe.note)}
        style={styles.footer}
      />
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: 0, padding: 0, marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  station: { padding: 6 },
  titles: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  footer: { margin: spacing.md, marginTop: spacing.xs },
});
