import type { ItemSource } from '@village-planner/catalog/source-file';
import type { JsonNode } from '../recipes/parsing/json-node.ts';
import type { PackContext } from './context.ts';
import { getTypeName, listNodes } from './data-pack.ts';
import { getConditionsChance, listConditions, type LootTool } from './loot-conditions.ts';
import { listResultItemIds } from './loot-items.ts';
import { getMeanValue } from './number-provider.ts';

const MAX_OCCASIONAL_CHANCE = 0.15;

export interface Drop {
  readonly itemId: string;
  readonly chance: number;
  readonly bonus: ItemSource['bonus'];
}

/** What an entry inherits from its pool and its parent entries. */
interface Roll {
  readonly tool: LootTool;
  readonly chance: number;
  readonly bonus?: ItemSource['bonus'];
}

function listFunctions(node: JsonNode): JsonNode[] {
  return listNodes(node.find('functions', 'modifier'));
}

function applyConditions(roll: Roll, node: JsonNode): Roll {
  const conditions = listConditions(node);
  const text = JSON.stringify([...conditions, ...listFunctions(node)].map(({ value }) => value));
  const bonus = (['fortune', 'looting'] as const).find((enchantment) => text.includes(enchantment));
  return {
    tool: roll.tool,
    chance: roll.chance * getConditionsChance(conditions, roll.tool),
    bonus: bonus ?? roll.bonus,
  };
}

function rollAlternatives(context: PackContext, children: readonly JsonNode[], roll: Roll): Drop[] {
  let remainingChance = roll.chance;
  return children.flatMap((child) => {
    const drops = rollEntry(context, child, { ...roll, chance: remainingChance });
    remainingChance *= 1 - getConditionsChance(listConditions(child), roll.tool);
    return drops;
  });
}

function rollEntry(context: PackContext, entry: JsonNode, parentRoll: Roll): Drop[] {
  const roll = applyConditions(parentRoll, entry);
  if (roll.chance === 0) return [];
  const createDrops = (gameId: string) =>
    listResultItemIds(context, gameId, listFunctions(entry)).map((itemId) => ({
      itemId,
      chance: roll.chance,
      bonus: roll.bonus,
    }));
  const children = listNodes(entry.find('children'));

  switch (getTypeName(entry)) {
    case 'item':
      return createDrops(entry.get('name').asId());
    case 'tag':
      return [...context.data.listTagMembers('item', entry.get('name', 'items').asId())].flatMap(
        createDrops,
      );
    case 'loot_table': {
      const reference = entry.get('name', 'value');
      const table =
        typeof reference.value === 'string'
          ? context.data.findEntry('loot_table', reference.asId())
          : reference;
      return rollTable(context, table, roll);
    }
    case 'alternatives':
      return rollAlternatives(context, children, roll);
    default:
      return children.flatMap((child) => rollEntry(context, child, roll));
  }
}

function rollTable(context: PackContext, table: JsonNode | undefined, parentRoll: Roll): Drop[] {
  const getWeight = (entry: JsonNode) => entry.find('weight')?.asNumber() ?? 1;
  return listNodes(table?.find('pools')).flatMap((pool) => {
    const roll = applyConditions(parentRoll, pool);
    const entries = listNodes(pool.find('entries')).filter(
      (entry) => getConditionsChance(listConditions(entry), roll.tool) > 0,
    );
    const totalWeight = entries.reduce((sum, entry) => sum + getWeight(entry), 0);
    const chancePerWeight = (roll.chance * getMeanValue(pool.find('rolls'))) / totalWeight;
    return entries.flatMap((entry) =>
      rollEntry(context, entry, { ...roll, chance: chancePerWeight * getWeight(entry) }),
    );
  });
}

/** One drop for each item that `table` can give to a player who uses `tool`. */
export function listDrops(
  context: PackContext,
  table: JsonNode | undefined,
  tool: LootTool = 'plain',
): Drop[] {
  const drops = rollTable(context, table, { tool, chance: 1 });
  return [...Map.groupBy(drops, (drop) => drop.itemId)].map(([itemId, group]) => ({
    itemId,
    chance: Math.min(
      1,
      group.reduce((sum, drop) => sum + drop.chance, 0),
    ),
    bonus: group.find((drop) => drop.bonus)?.bonus,
  }));
}

export function describeYield({ chance, bonus }: Drop): Pick<ItemSource, 'bonus' | 'isOccasional'> {
  return { bonus, isOccasional: chance <= MAX_OCCASIONAL_CHANCE || undefined };
}
