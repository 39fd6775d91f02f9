import { addBorder, addGrain, drawStripes, repeatDrawing } from '../../rendering/material.ts';

export const SMOOTH = '3';
export const STONE = addGrain('3', 0.09);
export const POLISHED = addBorder(SMOOTH, '24');
export const BARK = addGrain('3', 0.17, [1, 4]);
export const STRIPPED_WOOD = addGrain('3', 0.06, [1, 5]);

export const PLANKS = addGrain(
  repeatDrawing(`
    44443444442444
    33333333332333
    33333333332333
    11211112111121
    44424444344444
    33323333333333
    33323333333333
    12111121111211
  `),
  0.04,
  [3, 1],
);

export const BRICKS = repeatDrawing(`
  4444441
  3333331
  3333321
  1111111
  4414444
  3313333
  3213333
  1111111
`);

export const TILES = repeatDrawing(`
  4431443
  4331433
  3321332
  1111111
`);

export const COBBLESTONE = repeatDrawing(`
  3442134
  4332243
  3321122
  2124431
  1243332
  4123321
  3312214
  2234123
`);

export const SHINGLES = repeatDrawing(`
  3432
  3432
  3332
  1211
  3234
  3234
  3233
  1112
`);

export const CRYSTAL = repeatDrawing(`
  3345432
  3454322
  4533223
  4332334
  3223443
  2234533
  2343332
  3432233
`);

export const GLASS_GLINT = `
  ..j.....
  .j......
  j.......
  ........
  ........
  ........
  .......j
  ......j.
`;

/** Materials in fixed colours, for parts that do not vary between items. */
export const DARK_WOOD = addGrain(drawStripes('vuut'), 0.06);
export const LIGHT_WOOD = addGrain('v', 0.1);
export const STEEL = addGrain('n', 0.06);
export const STEEL_CASING = addBorder(DARK_WOOD, 'nm');
export const BRASS_CASING = addBorder(DARK_WOOD, 'yx');
