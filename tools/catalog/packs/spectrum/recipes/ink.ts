import { createLabel, createOutput, defineProcess } from '../../../recipes/draft-builders.ts';
import type { FormatReader } from '../../../recipes/draft.ts';
import { readInput } from '../../../recipes/parsing/stacks.ts';

export const INK_NAME_BY_COLOR = {
  'spectrum:black': createLabel('Black ink', 'Tinta negra'),
  'spectrum:blue': createLabel('Blue ink', 'Tinta azul'),
  'spectrum:brown': createLabel('Brown ink', 'Tinta marrón'),
  'spectrum:cyan': createLabel('Cyan ink', 'Tinta cian'),
  'spectrum:gray': createLabel('Gray ink', 'Tinta gris'),
  'spectrum:green': createLabel('Green ink', 'Tinta verde'),
  'spectrum:light_blue': createLabel('Light blue ink', 'Tinta azul claro'),
  'spectrum:light_gray': createLabel('Light gray ink', 'Tinta gris claro'),
  'spectrum:lime': createLabel('Lime ink', 'Tinta verde lima'),
  'spectrum:magenta': createLabel('Magenta ink', 'Tinta magenta'),
  'spectrum:orange': createLabel('Orange ink', 'Tinta naranja'),
  'spectrum:pink': createLabel('Pink ink', 'Tinta rosa'),
  'spectrum:purple': createLabel('Purple ink', 'Tinta morada'),
  'spectrum:red': createLabel('Red ink', 'Tinta roja'),
  'spectrum:white': createLabel('White ink', 'Tinta blanca'),
  'spectrum:yellow': createLabel('Yellow ink', 'Tinta amarilla'),
};

function getInkId(colorId: string): string {
  return `energy/${colorId}_ink`;
}

export const INK_NAMES = Object.fromEntries(
  Object.entries(INK_NAME_BY_COLOR).map(([colorId, name]) => [getInkId(colorId), name]),
);

export const readInkConversion: FormatReader = (file, context) => ({
  process: defineProcess('spectrum:ink_converting', 'spectrum:color_picker'),
  inputs: [readInput(file.get('ingredient'), context)],
  outputs: [createOutput(getInkId(file.get('ink_color').asId()), file.get('amount').asNumber())],
});
