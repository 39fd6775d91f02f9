import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import { createLabel, joinNames } from '../draft-builders.ts';
import type { JsonNode } from '../parsing/json-node.ts';
import type { NameLookup } from './name-lookup.ts';

type Describe = (captures: string[], names: NameLookup) => LocalizedName | undefined;

const CONCOCTION_TYPES: Record<string, LocalizedName> = {
  tincture: createLabel('Tincture', 'Tintura'),
  philter: createLabel('Philter', 'Filtro'),
  elixir: createLabel('Elixir', 'Elixir'),
};

const POTION_MODIFIERS: Record<string, LocalizedName> = {
  long_: createLabel('(extended)', '(prolongada)'),
  strong_: createLabel('(strong)', '(potenciada)'),
};

/** Item data may name an entity, effect or enchantment that no language file has. */
export function findName(key: string, names: NameLookup): LocalizedName | undefined {
  return names.hasName(key) ? names.getName(key) : undefined;
}

export function describeEnchantment(id: string, level: number, names: NameLookup) {
  const name = findName(`enchantment.${id}`, names);
  const numeral =
    ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'][level - 1] ?? `${level}`;
  return name && joinNames([name, createLabel(numeral, numeral)], ' ');
}

const describeEnchantmentData: Describe = ([id = '', level], names) =>
  describeEnchantment(id, Number(level), names);

const describePotion: Describe = ([modifier = '', potion], names) => {
  if (potion === 'water') return names.getName('block.minecraft.water');
  const name = names.getName(`item.minecraft.potion.effect.${potion}`);
  const suffix = POTION_MODIFIERS[modifier];
  return suffix ? joinNames([name, suffix], ' ') : name;
};

/** Patterns over item data without quotes or spaces, where NBT text and JSON read alike. */
const DATA_PATTERNS: [RegExp, Describe][] = [
  [/concoction_?type:(\w+)/gi, ([type = '']) => CONCOCTION_TYPES[type]],
  [/potion:minecraft:(long_|strong_|)(\w+)/gi, describePotion],
  [/id:([\w:]+),lvl:(\d+)/g, describeEnchantmentData],
  [/(?<=levels:\{[^}]*)(\w+:\w+):(\d+)/g, describeEnchantmentData],
  [/stew_effects:\[\{[^}]*id:([\w:]+)/g, ([id], names) => names.getName(`effect.${id}`)],
  [/EntityTag:\{id:([\w:]+)/g, ([id], names) => findName(`entity.${id}`, names)],
  [
    /^\{Variant:([a-z_]+)/g,
    ([id], names) => names.getName(`item.spectrum.infused_beverage.tooltip.variant.${id}`),
  ],
  [/^\{variant:(\d+)/g, ([style]) => createLabel(`Style ${style}`, `Estilo ${style}`)],
  [/SkullOwner:(\w+)/g, ([owner = '']) => createLabel(owner, owner)],
  [/Milk:true/g, () => createLabel('With milk', 'Con leche')],
  [/socketed:true/g, () => createLabel('Socketed', 'Engarzado')],
  [/unstable:true/g, () => createLabel('Unstable', 'Inestable')],
];

/** Names the item data of `stack` that matters to a player, such as an enchantment. */
export function readVariant(stack: JsonNode, names: NameLookup): LocalizedName | undefined {
  const data = stack.find('nbt', 'components', 'recipeViewNbt');
  if (!data) return undefined;
  const text = JSON.stringify(data.value).replace(/["\\\s]/g, '');
  const parts = DATA_PATTERNS.flatMap(([pattern, describe]) =>
    [...text.matchAll(pattern)].flatMap(([, ...captures]) => describe(captures, names) ?? []),
  );
  return parts.length > 0 ? joinNames(parts, ', ') : undefined;
}
