import { createInput, createLabel, createOutput } from '../../../recipes/draft-builders.ts';
import type { ProcessDraft, RecipeDraft } from '../../../recipes/draft.ts';
import { createBuiltInRecipe, defineWorldProcess, FILLING } from '../../../recipes/in-world.ts';
import { MUD_SOURCES } from '../../../recipes/parsing/stacks.ts';
import { DYE_COLORS } from './dyeing.ts';

function defineAction(path: string, icon: string, nameEn: string, nameEs: string): ProcessDraft {
  return defineWorldProcess(`minecraft:${path}`, `minecraft:${icon}`, nameEn, nameEs);
}

const HARDENING = defineAction('hardening', 'water_bucket', 'Hardening', 'Fraguado');
const WETTING = defineAction('wetting', 'potion', 'Wetting', 'Humedecido');
const MILKING = defineAction('milking', 'bucket', 'Milking', 'Ordeño');
const CARVING = defineAction('carving', 'shears', 'Carving', 'Tallado');
const TILLING = defineAction('tilling', 'iron_hoe', 'Working the soil', 'Labranza');
const MAPPING = defineAction('mapping', 'compass', 'Mapping', 'Cartografía');

/** [process, input path, output path, English instruction, Spanish instruction] */
type Conversion = [ProcessDraft, string, string, string, string];

const CONVERSIONS: Conversion[] = [
  ...DYE_COLORS.map((color): Conversion => [
    HARDENING,
    `${color}_concrete_powder`,
    `${color}_concrete`,
    'Place it touching water',
    'Colócalo en contacto con agua',
  ]),
  ...['cod', 'salmon', 'pufferfish', 'tropical_fish', 'axolotl', 'tadpole'].map(
    (creature): Conversion => [
      FILLING,
      'water_bucket',
      `${creature}_bucket`,
      'Use it on the live animal',
      'Úsalo en el animal vivo',
    ],
  ),
  [FILLING, 'bucket', 'water_bucket', 'A water source', 'Una fuente de agua'],
  [FILLING, 'glass_bottle', 'potion/water', 'A water source', 'Una fuente de agua'],
  [FILLING, 'bucket', 'lava_bucket', 'A lava source', 'Una fuente de lava'],
  [FILLING, 'bucket', 'powder_snow_bucket', 'Powder snow', 'Nieve polvo'],
  [FILLING, 'glass_bottle', 'honey_bottle', 'A full beehive', 'Una colmena llena'],
  [FILLING, 'glass_bottle', 'dragon_breath', "The dragon's cloud", 'La nube del dragón'],
  [MILKING, 'bucket', 'milk_bucket', 'A cow or a goat', 'Una vaca o una cabra'],
  [TILLING, 'dirt', 'farmland', 'Use any hoe on it', 'Usa una azada en el bloque'],
  [TILLING, 'dirt', 'dirt_path', 'Use any shovel on it', 'Usa una pala en el bloque'],
  [MAPPING, 'map', 'filled_map', 'Use it in the area to draw', 'Úsalo en la zona que dibujar'],
];

function createConversion([process, input, output, textEn, textEs]: Conversion): RecipeDraft {
  const inputs = [createInput(`minecraft:${input}`)];
  return createBuiltInRecipe(process, inputs, `minecraft:${output}`, createLabel(textEn, textEs));
}

export const WORLD_RECIPES: RecipeDraft[] = [
  ...CONVERSIONS.map(createConversion),
  createBuiltInRecipe(
    WETTING,
    [{ selector: MUD_SOURCES, amount: 1 }],
    'minecraft:mud',
    createLabel(
      'Use a water bottle on the placed block',
      'Usa un frasco con agua en el bloque colocado',
    ),
  ),
  {
    ...createConversion([
      CARVING,
      'pumpkin',
      'carved_pumpkin',
      'Use shears on the placed block',
      'Usa tijeras en el bloque colocado',
    ]),
    outputs: [createOutput('minecraft:carved_pumpkin'), createOutput('minecraft:pumpkin_seeds', 4)],
  },
];
