import { combineAll, combineAny, negateCondition, type Condition } from '../condition.ts';
import { createSelector } from '../draft-builders.ts';
import type { ConditionReader, Registry, Selector } from '../draft.ts';
import type { ResourceRegistry } from '../resource-registry.ts';
import type { JsonNode } from './json-node.ts';

const CONDITION_KEYS = ['neoforge:conditions', 'fabric:load_conditions', 'conditions'];

/** The packs under which Forge, NeoForge or Fabric loads a recipe file. */
export function readLoadCondition(
  file: JsonNode,
  resources: ResourceRegistry,
  packReaders: Readonly<Record<string, ConditionReader>>,
): Condition {
  const requireMod = (modId: JsonNode) => resources.getModCondition(modId.asString());
  const requireMembers = (selector: Selector) =>
    combineAny(resources.resolveSelector(selector).map((member) => member.condition));
  const requireTag = (registry: Registry, tagId: JsonNode) =>
    requireMembers({ kind: 'tag', registry, id: tagId.asId() });

  /** Stops once no world can meet them, since later conditions may be of an absent mod's types. */
  function readConjunction(nodes: readonly JsonNode[]): Condition {
    return nodes.reduce(
      (condition, node) =>
        condition.length === 0 ? condition : combineAll([condition, readCondition(node)]),
      combineAll([]),
    );
  }

  function readCondition(node: JsonNode): Condition {
    const type = node.get('type', 'condition').asString();
    const requireEach = (readValue: (value: JsonNode) => Condition) =>
      combineAll(node.get('values').asArray().map(readValue));

    switch (type.replace(/^neoforge:/, 'forge:')) {
      case 'forge:and':
        return readConjunction(node.get('values').asArray());
      case 'forge:not':
      case 'fabric:not':
        return negateCondition(readCondition(node.get('value')));
      case 'forge:mod_loaded':
        return requireMod(node.get('modid'));
      case 'fabric:all_mods_loaded':
        return requireEach(requireMod);
      case 'forge:item_exists':
        return requireMembers(createSelector(node.get('item').asId()));
      case 'forge:tag_empty':
        return negateCondition(requireTag('item', node.get('tag')));
      case 'fabric:item_tags_populated':
        return requireEach((tagId) => requireTag('item', tagId));
      case 'fabric:fluid_tags_populated':
        return requireEach((tagId) => requireTag('fluid', tagId));
      default: {
        const readPackCondition = packReaders[type];
        if (!readPackCondition) throw new Error(`Unknown condition type "${type}".`);
        return readPackCondition(node, {
          requireMod: (modId) => resources.getModCondition(modId),
          requireTag,
        });
      }
    }
  }

  file.markUsed(...CONDITION_KEYS);
  return readConjunction(file.find(...CONDITION_KEYS)?.asArray() ?? []);
}
