import { isItemId, type Recipe, type RecipeGrid } from '@village-planner/catalog/recipes';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Icon, ItemSlot, sizes, spacing, Text } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { layOutGrid } from './grid-layout.ts';
import type { RecipeView } from './recipe-view.ts';
import { useChanceFormatter } from './use-chance-formatter.ts';

const ARROW_SIZE = 22;

interface SlotButtonProps {
  view: RecipeView;
  resourceId: string;
  label: string;
  count?: number;
}

/** The rows under the diagram offer the same links, so the Tab key skips the slots. */
function SlotButton({ view, resourceId, label, count }: SlotButtonProps) {
  return (
    <ResourceSlot
      book={view.book}
      resourceId={resourceId}
      count={isItemId(resourceId) ? count : undefined}
      buttonProps={{
        'aria-label': label,
        tabIndex: -1,
        onPress: () => view.openResource(resourceId),
      }}
    />
  );
}

interface RecipeDiagramProps {
  view: RecipeView;
  recipe: Recipe;
}

function InputGrid({ view, recipe, grid }: RecipeDiagramProps & { grid: RecipeGrid }) {
  const { t } = useTranslation('itemDetail');
  return (
    <View style={styles.grid}>
      {layOutGrid(grid).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {cells.map((cell, columnIndex) => {
            const resourceId = cell === null ? null : recipe.inputs[cell]?.ingredient.members[0];
            if (!resourceId) return <ItemSlot key={columnIndex} />;
            const position = { row: rowIndex + 1, column: columnIndex + 1 };
            const name = view.labels.getResourceName(resourceId);
            const label = `${name}, ${t('recipe.cellPosition', position)}`;
            return (
              <SlotButton key={columnIndex} view={view} resourceId={resourceId} label={label} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

function describeStack({ labels }: RecipeView, resourceId: string, amount: number) {
  return {
    name: labels.getResourceName(resourceId),
    amount: labels.formatAmount(resourceId, amount),
  };
}

function InputStacks({ view, recipe }: RecipeDiagramProps) {
  const { t } = useTranslation('itemDetail');
  return (
    <View style={styles.stacks}>
      {recipe.inputs.map(({ ingredient, amount }, index) => (
        <SlotButton
          key={index}
          view={view}
          resourceId={ingredient.members[0]}
          label={t('recipe.input', describeStack(view, ingredient.members[0], amount))}
          count={amount > 1 ? amount : undefined}
        />
      ))}
    </View>
  );
}

function OutputStacks({ view, recipe }: RecipeDiagramProps) {
  const { t } = useTranslation('itemDetail');
  const formatChance = useChanceFormatter();
  // The other results of a sequence are scrap, which the rows below list.
  const outputs = recipe.sequence ? recipe.outputs.slice(0, 1) : recipe.outputs;
  return (
    <View style={styles.stacks}>
      {outputs.map(({ resourceId, amount, chance }, index) => {
        const percent = formatChance(chance);
        const label = t('recipe.output', describeStack(view, resourceId, amount));
        return (
          <View key={index} style={styles.output}>
            <SlotButton view={view} resourceId={resourceId} label={label} count={amount} />
            {percent && (
              <Text variant="micro" color="muted">
                {percent}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Inputs, an arrow and outputs: a grid for a shaped recipe, and a flow for any other. */
export function RecipeDiagram({ view, recipe }: RecipeDiagramProps) {
  return (
    <View style={[styles.diagram, recipe.grid && styles.wrapping]}>
      {recipe.grid ? (
        <InputGrid view={view} recipe={recipe} grid={recipe.grid} />
      ) : (
        <InputStacks view={view} recipe={recipe} />
      )}
      <View style={styles.result}>
        <Icon icon={ArrowRight} size={ARROW_SIZE} />
        <OutputStacks view={view} recipe={recipe} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  // A grid cannot shrink, so the arrow and output of a wide one move below it.
  wrapping: { flexWrap: 'wrap' },
  grid: { gap: spacing.xs },
  gridRow: { flexDirection: 'row', gap: spacing.xs },
  stacks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
  },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.lg,
    minWidth: ARROW_SIZE + spacing.lg + sizes.touchTarget,
  },
  output: { alignItems: 'center' },
});
