import type { JsonNode } from '../recipes/parsing/json-node.ts';
import { getTypeName, listNodes } from './data-pack.ts';

/** By tool, the text of the predicates that it satisfies. `plain` is the block's usual tool. */
const TOOL_PATTERNS = {
  plain: /pickaxes|shovels|cluster_max_harvestables/,
  shears: /shear/,
  silk_touch: /silk_touch/,
  knife: /knives|knife/,
};

export type LootTool = keyof typeof TOOL_PATTERNS;

/** For a condition that depends on a state, such as a crop's age. Both branches stay possible. */
const STATE_CHANCE = 0.5;

export function listConditions(node: JsonNode): JsonNode[] {
  return listNodes(node.find('conditions', 'condition'));
}

function readChance(condition: JsonNode): number {
  const [chance] = listNodes(condition.get('unenchanted_chance', 'chances', 'chance'));
  return typeof chance?.value === 'number' ? chance.value : STATE_CHANCE;
}

/** A drop that needs a certain killer or mount is not one that killing the mob gives. */
function isSpecialKill(condition: JsonNode): boolean {
  return (
    condition.get('entity').value !== 'this' ||
    condition.find('predicate')?.find('vehicle', 'minecraft:vehicle') !== undefined
  );
}

function getConditionChance(condition: JsonNode, tool: LootTool): number {
  // A named predicate, such as `minecraft:tool/can_shear`.
  if (typeof condition.value === 'string') return Number(TOOL_PATTERNS[tool].test(condition.value));

  const terms = listNodes(condition.find('terms', 'term'));
  switch (getTypeName(condition)) {
    case 'all_of':
      return getConditionsChance(terms, tool);
    case 'inverted':
      return 1 - getConditionsChance(terms, tool);
    case 'any_of':
      return Math.max(...terms.map((term) => getConditionChance(term, tool)));
    case 'match_tool':
    case 'can_tool_perform_action':
    case 'can_item_perform_ability':
      return Number(TOOL_PATTERNS[tool].test(JSON.stringify(condition.value)));
    case 'table_bonus':
    case 'random_chance':
    case 'random_chance_with_looting':
    case 'random_chance_with_enchanted_bonus':
      return readChance(condition);
    case 'survives_explosion':
    case 'killed_by_player':
      return 1;
    case 'damage_source_properties':
      return 0;
    case 'entity_properties':
      return isSpecialKill(condition) ? 0 : STATE_CHANCE;
    default:
      return STATE_CHANCE;
  }
}

/** The estimated chance that all `conditions` hold for a player who uses `tool`. */
export function getConditionsChance(conditions: readonly JsonNode[], tool: LootTool): number {
  return conditions.reduce((chance, condition) => chance * getConditionChance(condition, tool), 1);
}
