import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import { createLabel, joinNames, qualifyName } from '../../../recipes/draft-builders.ts';
import type { NameLookup } from '../../../recipes/names/name-lookup.ts';
import type { VariantDraft } from '../../../recipes/variant-rules.ts';

export const POTION_FORMS = ['potion', 'splash_potion', 'lingering_potion'];
export const WATER_BOTTLE = 'minecraft:potion/water';

const WATER_COLOR = '#385dc6';
const MODIFIER_PREFIX = /^(long|strong)_/;

/** The potions with an effect: [color, the prefixes of its modified forms]. */
const EFFECT_POTIONS: Readonly<Record<string, readonly [string, ...string[]]>> = {
  fire_resistance: ['#ff9900', 'long_'],
  freezing: ['#a8e4f5', 'long_'],
  harming: ['#a9656a', 'strong_'],
  healing: ['#f82423', 'strong_'],
  infested: ['#8c9b8c'],
  invisibility: ['#f6f6f6', 'long_'],
  leaping: ['#fdff84', 'long_', 'strong_'],
  luck: ['#59c106'],
  night_vision: ['#c2ff66', 'long_'],
  oozing: ['#99ffa3'],
  poison: ['#87a363', 'long_', 'strong_'],
  regeneration: ['#cd5cab', 'long_', 'strong_'],
  slow_falling: ['#f3cfb9', 'long_'],
  slowness: ['#8bafe0', 'long_', 'strong_'],
  strength: ['#ffc700', 'long_', 'strong_'],
  swiftness: ['#33ebff', 'long_', 'strong_'],
  turtle_master: ['#8d82e6', 'long_', 'strong_'],
  water_breathing: ['#98dac0', 'long_'],
  weakness: ['#484d48', 'long_'],
  weaving: ['#78695a'],
  wind_charged: ['#bdc9ff'],
};

/** `swiftness` for `long_swiftness`. */
export function getBasePotion(potion: string): string {
  return potion.replace(MODIFIER_PREFIX, '');
}

export function getPotionColor(potion: string): string {
  return EFFECT_POTIONS[getBasePotion(potion)]?.[0] ?? WATER_COLOR;
}

/** The game gives a potion's modified forms the same name. */
export function addPotionModifier(name: LocalizedName, potion: string): LocalizedName {
  if (potion.startsWith('long_'))
    return qualifyName(name, createLabel('Extended', 'larga duración'));
  return potion.startsWith('strong_') ? joinNames([name, createLabel('II', 'II')], ' ') : name;
}

export function getPotionName(form: string, potion: string, names: NameLookup): LocalizedName {
  return addPotionModifier(
    names.getName(`item.minecraft.${form}.effect.${getBasePotion(potion)}`),
    potion,
  );
}

/** Captures the path of the potion in item data. */
export const POTION_PATTERN = /\bpotions?:(?:minecraft:)?(\w+)/i;

export function createPotionVariant(
  namespace: string,
  form: string,
  potion: string,
  names: NameLookup,
): VariantDraft {
  return {
    id: `${namespace}:${form}/${potion}`,
    baseItemId: `minecraft:${form}`,
    name: getPotionName(form, potion, names),
    color: getPotionColor(potion),
  };
}

/** A version has the potions that its language file names. */
export function listPotions(names: NameLookup): VariantDraft[] {
  const effectPotions = Object.entries(EFFECT_POTIONS)
    .filter(([potion]) => names.hasName(`item.minecraft.potion.effect.${potion}`))
    .flatMap(([potion, [, ...prefixes]]) => ['', ...prefixes].map((prefix) => prefix + potion));
  const potions = ['water', 'awkward', 'mundane', 'thick', ...effectPotions];
  return [
    ...POTION_FORMS.flatMap((form) =>
      potions.map((potion) => createPotionVariant('minecraft', form, potion, names)),
    ),
    ...effectPotions.map((potion) =>
      createPotionVariant('minecraft', 'tipped_arrow', potion, names),
    ),
  ];
}
