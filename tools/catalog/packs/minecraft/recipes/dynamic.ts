import {
  createLabel,
  createSelector,
  createUnion,
  defineDynamicFormat,
} from '../../../recipes/draft-builders.ts';
import type { DynamicDraft, FormatReader } from '../../../recipes/draft.ts';
import { readSelector } from '../../../recipes/parsing/stacks.ts';
import { BREWING, CRAFTING, SMITHING } from './processes.ts';

const TOOLS_AND_ARMOR = [
  '#minecraft:swords',
  '#minecraft:pickaxes',
  '#minecraft:axes',
  '#minecraft:shovels',
  '#minecraft:hoes',
  '#minecraft:trimmable_armor',
];

/** A file that names no result concerns `defaultSubjects`. */
function defineSpecialFormat(
  defaultSubjects: string[],
  noteEn: string,
  noteEs: string,
): FormatReader {
  return (file) => {
    const result = file.find('result')?.find('id');
    const subject = result ? readSelector(result) : createSelector(...defaultSubjects);
    return { process: CRAFTING, subject, note: createLabel(noteEn, noteEs) };
  };
}

const readDyeing = defineSpecialFormat(
  [
    'minecraft:leather_helmet',
    'minecraft:leather_chestplate',
    'minecraft:leather_leggings',
    'minecraft:leather_boots',
    'minecraft:leather_horse_armor',
    'minecraft:wolf_armor',
  ],
  'Craft it with one or more dyes. The color is a blend of the dyes and its current color.',
  'Combínalo con uno o más tintes. El color es una mezcla de los tintes y de su color actual.',
);

const readTippedArrow = defineSpecialFormat(
  ['minecraft:tipped_arrow'],
  'Surround a lingering potion with eight arrows. They take the effect of the potion.',
  'Rodea una poción persistente con ocho flechas. Toman el efecto de la poción.',
);

export const readMapCloning = defineSpecialFormat(
  ['minecraft:filled_map'],
  'Craft a drawn map with one empty map for each copy. You keep the original.',
  'Combina un mapa dibujado con un mapa en blanco por cada copia. Conservas el original.',
);

export function defineShieldDecoration(...shields: string[]): FormatReader {
  return defineDynamicFormat(
    CRAFTING,
    shields,
    'Craft a plain shield with a banner. It takes the color and pattern of the banner.',
    'Combina un escudo liso con un estandarte. Toma el color y el diseño del estandarte.',
  );
}

export const DYNAMIC_READERS: Record<string, FormatReader> = {
  'minecraft:crafting_dye': readDyeing,
  'minecraft:crafting_special_armordye': readDyeing,
  'minecraft:crafting_decorated_pot': defineSpecialFormat(
    ['minecraft:decorated_pot'],
    'Set four sherds or bricks in a diamond. Each sherd puts its picture on one side.',
    'Coloca cuatro fragmentos o ladrillos en rombo. Cada fragmento pone su dibujo en una cara.',
  ),
  'minecraft:crafting_special_bannerduplicate': defineSpecialFormat(
    ['#minecraft:banners'],
    'Craft a patterned banner with a blank one of the same color to copy its pattern.',
    'Combina un estandarte con diseño y otro liso del mismo color para copiar el diseño.',
  ),
  'minecraft:crafting_special_bookcloning': defineSpecialFormat(
    ['minecraft:written_book'],
    'Craft a signed book with one book and quill for each copy. You keep the original.',
    'Combina un libro firmado con un libro y pluma por cada copia. Conservas el original.',
  ),
  'minecraft:crafting_special_firework_star': defineSpecialFormat(
    ['minecraft:firework_star'],
    'Craft gunpowder with dyes. Optional extras set the shape, trail and twinkle.',
    'Combina pólvora con tintes. Otros ingredientes opcionales dan forma, estela y centelleo.',
  ),
  'minecraft:crafting_special_firework_star_fade': defineSpecialFormat(
    ['minecraft:firework_star'],
    'Craft a finished star with dyes to set the colors that it fades to.',
    'Combina una estrella terminada con tintes para elegir los colores en que se desvanece.',
  ),
  'minecraft:crafting_special_mapcloning': readMapCloning,
  'minecraft:crafting_special_mapextending': defineSpecialFormat(
    ['minecraft:filled_map'],
    'Surround a drawn map with eight paper to zoom it out, up to four times.',
    'Rodea un mapa dibujado con ocho de papel para ampliarlo, hasta cuatro veces.',
  ),
  'minecraft:crafting_special_repairitem': defineSpecialFormat(
    TOOLS_AND_ARMOR,
    'Craft two worn ones together to repair them. The result depends on their durability.',
    'Combina dos desgastados para repararlos. El resultado depende de su durabilidad.',
  ),
  'minecraft:crafting_special_shielddecoration': defineShieldDecoration('minecraft:shield'),
  'minecraft:crafting_special_tippedarrow': readTippedArrow,
  'minecraft:crafting_imbue': readTippedArrow,
  'minecraft:smithing_trim': (file) => ({
    process: SMITHING,
    subject: createUnion(file.pick('template', 'base').map((node) => readSelector(node))),
    note: createLabel(
      'Combine a trim template, a piece of armor and an ingot or crystal, which sets the color.',
      'Combina una plantilla de adorno, una pieza de armadura y un lingote o cristal, que da el color.',
    ),
  }),
};

export const describeRocketEffects = defineDynamicFormat(
  CRAFTING,
  ['minecraft:firework_rocket'],
  'Up to three gunpowder make it fly longer, and firework stars add their bursts.',
  'Con hasta tres de pólvora vuela más tiempo, y las estrellas añaden sus explosiones.',
);

export const POTION_BREWING: DynamicDraft = {
  idSuffix: 'brewing',
  process: BREWING,
  subject: createSelector(
    'minecraft:potion',
    'minecraft:splash_potion',
    'minecraft:lingering_potion',
  ),
  note: createLabel(
    "The ingredients depend on the effect. Gunpowder makes it splash; dragon's breath then makes it linger.",
    'Los ingredientes dependen del efecto. La pólvora la hace arrojadiza; después, el aliento de dragón la hace persistente.',
  ),
};
