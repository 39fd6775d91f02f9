import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import { createLabel, getNamespace, getPath, qualifyName } from '../../recipes/draft-builders.ts';
import {
  readItemData,
  type VariantContext,
  type VariantDraft,
  type VariantRules,
} from '../../recipes/variant-rules.ts';
import {
  ENCHANTED_BOOK,
  ENCHANTMENT_PATTERN,
  listBookLevels,
} from '../minecraft/variants/enchanted-books.ts';
import { getPotionColor } from '../minecraft/variants/potions.ts';
import { getPigmentPotionId, isBottled } from './recipes/potion-workshop.ts';

const BEVERAGE = 'spectrum:infused_beverage';
const MEMORY = 'spectrum:memory';
const FLAVOR_PATTERN = /variant:([a-z_]+)/i;
const ENTITY_PATTERN = /(?:EntityTag|entity_data):\{id:([\w:]+)/;

/** For the effects that no potion of the base game is named after. */
const COLOR_BY_EFFECT: Readonly<Record<string, string>> = {
  absorption: '#2552a5',
  bad_omen: '#0b6138',
  calming: '#5fd7b3',
  darkness: '#292721',
  deadly_poison: '#4e9331',
  eternal_slumber: '#c35fee',
  glowing: '#94a061',
  haste: '#d9c043',
  hunger: '#587653',
  immunity: '#4bbed5',
  instant_damage: '#a9656a',
  instant_health: '#f82423',
  jump_boost: '#fdff84',
  levitation: '#ceffff',
  life_drain: '#222222',
  mining_fatigue: '#4a4217',
  nourishing: '#2ce5b1',
  resistance: '#9146f0',
  scarred: '#5b1d1d',
  somnolence: '#ae7bec',
  speed: '#33ebff',
  stiffness: '#7e7549',
  toughness: '#28bbe0',
  unluck: '#c0a44d',
  wither: '#736156',
};

/** Missing from the language file of 1.20.1. */
const UNNAMED_EFFECTS: Readonly<Record<string, LocalizedName>> = {
  'spectrum:nourishing': createLabel('Lesser Saturation', 'Saturación menor'),
};

/** Its own enchantments, and the levels above the usual maximum that its enchanter reaches. */
function listBooks(context: VariantContext): VariantDraft[] {
  const maxLevelById = new Map<string, number>();
  const addLevel = (id: string, level: number) =>
    maxLevelById.set(id, Math.max(level, maxLevelById.get(id) ?? 0));
  for (const file of context.listRecipeFiles('spectrum:enchanter')) {
    const result = file.get('result');
    const [, id, level] = ENCHANTMENT_PATTERN.exec(readItemData(result)) ?? [];
    if (id && result.get('item', 'id').asId() === ENCHANTED_BOOK) addLevel(id, Number(level));
  }
  for (const file of context.listRecipeFiles('spectrum:enchantment_upgrade')) {
    const upgrades = file.find('levels')?.asArray();
    if (upgrades) addLevel(file.get('enchantment').asId(), upgrades.length + 1);
  }
  return [...maxLevelById].flatMap(([id, maxLevel]) => listBookLevels(id, maxLevel, context));
}

function listPigmentPotions({ names, listRecipeFiles }: VariantContext): VariantDraft[] {
  return listRecipeFiles('spectrum:potion_workshop_brewing')
    .filter(isBottled)
    .flatMap((file) => {
      const effectId = file.get('effect').asId();
      const effect = names.findName(`effect.${effectId}`) ?? UNNAMED_EFFECTS[effectId];
      if (!effect) return [];
      return {
        id: getPigmentPotionId(effectId),
        baseItemId: 'minecraft:potion',
        name: qualifyName(names.getName('item.minecraft.potion.effect.pigment_potion'), effect),
        color: COLOR_BY_EFFECT[getPath(effectId)] ?? getPotionColor(getPath(effectId)),
      };
    });
}

function listBeverages({ names, listRecipeFiles }: VariantContext): VariantDraft[] {
  return listRecipeFiles('spectrum:titration_barrel').flatMap((file) => {
    const data = readItemData(file.get('result'));
    const flavor = FLAVOR_PATTERN.exec(data)?.[1];
    const name = names.findName(`item.spectrum.infused_beverage.tooltip.variant.${flavor}`);
    if (!name) return [];
    const color = Number(/color:(\d+)/i.exec(data)?.[1] ?? 0);
    return {
      id: `${BEVERAGE}/${flavor}`,
      baseItemId: BEVERAGE,
      // The game passes the poisonous vodka off as the plain one.
      name:
        flavor === 'poisonous_vodka'
          ? qualifyName(name, createLabel('Poisonous', 'venenoso'))
          : name,
      color: `#${color.toString(16).padStart(6, '0').slice(-6)}`,
    };
  });
}

function getMemoryId(entityId: string): string {
  const prefix = ['minecraft', 'spectrum'].includes(getNamespace(entityId))
    ? ''
    : `${getNamespace(entityId)}_`;
  return `${MEMORY}/${prefix}${getPath(entityId)}`;
}

function listMemories({ names, listRecipeFiles }: VariantContext): VariantDraft[] {
  return listRecipeFiles('spectrum:spirit_instiller').flatMap((file) => {
    const entityId = ENTITY_PATTERN.exec(readItemData(file.get('result')))?.[1];
    const entity = names.findName(`entity.${entityId}`);
    if (!entityId || !entity) return [];
    return {
      id: getMemoryId(entityId),
      baseItemId: MEMORY,
      name: qualifyName(names.getItemName(MEMORY), entity),
    };
  });
}

export const variantRules: VariantRules = {
  listVariants: (context) => [
    ...listBooks(context),
    ...listPigmentPotions(context),
    ...listBeverages(context),
    ...listMemories(context),
  ],
  listVariantIds(itemId, data) {
    const flavor = FLAVOR_PATTERN.exec(data)?.[1];
    if (itemId === BEVERAGE && flavor) return [`${BEVERAGE}/${flavor}`];
    const entityId = ENTITY_PATTERN.exec(data)?.[1];
    return itemId === MEMORY && entityId ? [getMemoryId(entityId)] : [];
  },
  dataLabels: [
    [/Milk:true|with_milk/, () => createLabel('With milk', 'Con leche')],
    [/socketed:/, () => createLabel('Socketed', 'Engarzado')],
  ],
};
