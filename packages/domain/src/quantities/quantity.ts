import { STACKS_PER_SHULKER_BOX } from '../rules/amounts.ts';
import { createPhraseReader } from './phrases.ts';

/** An amount as written. It becomes a number once the item, and so its stack size, is known. */
export interface Quantity {
  readonly shulkerBoxes: number;
  readonly stacks: number;
  readonly items: number;
}

export const ZERO_QUANTITY: Quantity = { shulkerBoxes: 0, stacks: 0, items: 0 };
export const ONE_ITEM: Quantity = { ...ZERO_QUANTITY, items: 1 };

/** Reads an English or Spanish unit, as the quantity that one of it holds. */
export const readUnit = createPhraseReader<Quantity>([
  ['item, items, block, blocks, pc, pcs, piece, pieces, unit, units', ONE_ITEM],
  ['ud, uds, unidad, unidades, objeto, objetos, bloque, bloques, pieza, piezas', ONE_ITEM],
  ['k', { ...ZERO_QUANTITY, items: 1000 }],
  [
    's, st, sts, stk, stks, stack, stacks, stak, staks, estack, estacks, pack de, packs de, pila, pilas',
    { ...ZERO_QUANTITY, stacks: 1 },
  ],
  [
    `sb, sbs, shulker, shulkers, box, boxes, shulker box, shulker boxes, shulkerbox, shulkerboxes,
    caja, cajas, caja shulker, cajas shulker, caja de shulker, cajas de shulker, cajas de shulkers,
    chest of, chests of, chest full, chests full, barrel of, barrels of, cofre lleno, cofres llenos`,
    { ...ZERO_QUANTITY, shulkerBoxes: 1 },
  ],
  [
    'dc, dcs, dub, dubs, double chest, double chests, cofre doble, cofres dobles',
    { ...ZERO_QUANTITY, shulkerBoxes: 2 },
  ],
]);

/** `base` plus `factor` times `addend`. */
export function addQuantity(base: Quantity, addend: Quantity, factor = 1): Quantity {
  return {
    shulkerBoxes: base.shulkerBoxes + addend.shulkerBoxes * factor,
    stacks: base.stacks + addend.stacks * factor,
    items: base.items + addend.items * factor,
  };
}

/** May be fractional. */
export function countItems({ shulkerBoxes, stacks, items }: Quantity, stackSize: number): number {
  const count = (shulkerBoxes * STACKS_PER_SHULKER_BOX + stacks) * stackSize + items;
  // Rounded, because 1.1 * 1000 is not 1100 in floating point.
  return Math.round(count * 1e6) / 1e6;
}
