import { combineAll, combineAny, negateCondition, type Condition } from '../condition.ts';
import type { Registry } from '../draft.ts';
import { getNamespace, type ResourceRegistry } from '../resource-registry.ts';
import type { JsonNode } from './json-node.ts';

/** The packs under which Forge, NeoForge or Fabric loads a recipe file. */
export function readLoadCondition(file: JsonNode, resources: ResourceRegistry): Condition {
  const requireMod = (modId: JsonNode) => resources.getModCondition(modId.asString());
  const requireOwner = (id: JsonNode) => resources.getModCondition(getNamespace(id.asId()));

  function requireMembers(registry: Registry, tagId: JsonNode): Condition {
    const members = resources.resolveSelector({ kind: 'tag', registry, id: tagId.asId() });
    return combineAny(members.map((member) => member.condition));
  }

  function readCondition(node: JsonNode): Condition {
    const type = node.get('type', 'condition').asString();
    const readValues = (readValue: (value: JsonNode) => Condition) =>
      node.get('values').asArray().map(readValue);

    switch (type.replace(/^neoforge:/, 'forge:')) {
      case 'forge:and':
        return combineAll(readValues(readCondition));
      case 'forge:not':
      case 'fabric:not':
        return negateCondition(readCondition(node.get('value')));
      case 'forge:mod_loaded':
      case 'mekanism:mod_version_loaded':
        return requireMod(node.get('modid'));
      case 'fabric:all_mods_loaded':
        return combineAll(readValues(requireMod));
      case 'forge:tag_empty':
        return negateCondition(requireMembers('item', node.get('tag')));
      case 'fabric:item_tags_populated':
        return combineAll(readValues((tagId) => requireMembers('item', tagId)));
      case 'fabric:fluid_tags_populated':
        return combineAll(readValues((tagId) => requireMembers('fluid', tagId)));
      case 'mekanism:condition_exists':
        return requireOwner(node.get('condition').get('type'));
      case 'spectrum:integration_pack_active':
        return requireMod(node.get('integration_pack'));
      case 'spectrum:enchantments_exist':
        return combineAll(readValues(requireOwner));
      default:
        throw new Error(`Unknown condition type "${type}".`);
    }
  }

  const conditions = file.find('conditions', 'neoforge:conditions', 'fabric:load_conditions');
  return combineAll(conditions?.asArray().map(readCondition) ?? []);
}
