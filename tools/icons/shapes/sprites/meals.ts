import { drawSprite } from '../../rendering/sprite.ts';

export const MEAL_SHAPES = {
  plated_meal: drawSprite(`
    ...5443.......
    ..544333.edc..
    .w443332dccbw.
    wv.3322hgcbbvu
    wvvvDCvgfvvvvu
    .uvvvvvvvvvut.
    ...tuuuuutt...
  `),
  pasta: drawSprite(`
    .....DC.....
    ...54CB43...
    ..545DC343..
    .4534535432.
    w3453423432u
    wwvvvvvvvvut
    .wvvvvvvvut.
    ..uvvvvuut..
    ....tttt....
  `),
  salad: drawSprite(`
    ...hg..54...
    .hhgDC5433g.
    hg54CBg32hgf
    w543hgfDCgfu
    wwvvvvvvvvut
    .wvvvvvvvut.
    ..uvvvvuut..
    ....tttt....
  `),
  burger: drawSprite(`
    ...zyyyyy...
    .zyysyyysyx.
    zyyyyyyyyyxx
    hghhghhghggf
    .RRRRORRRRR.
    uuutuuutuutt
    tuttuttutttt
    yyyyyyyyyyxx
    .xxxxxxxxxx.
  `),
  wrap: drawSprite(`
    .......hgD..
    ......shDCBg
    .....ssrCBhg
    ....ssrrrgf.
    ...ssrqrrq..
    ..ssrrrqq...
    .ssrqrrq....
    ssrrrqq.....
    .rrqq.......
  `),
  sushi: drawSprite(`
    ...EDDEDDC..
    .EDDEDDECCB.
    DDCDCCDCCBBA
    .*p*pp*ppoo.
    .p*ppoppoon.
    ..oooooonn..
  `),
  stuffed_roll: drawSprite(`
    ......5443..
    ....5443332.
    ..544333322.
    .4333333221.
    4*pp333221..
    3pDCp2221...
    3pCBo21.....
    .2oo1.......
  `),
  pie_slice: drawSprite(`
    ........ww..
    ......554wv.
    ....554443wv
    ..55444433wv
    544443333wvu
    33333222222u
    wvvvvvvvvuut
  `),
  meat_strip: drawSprite(`
    .........543
    .......54s32
    ......54s32.
    .....4s332..
    ...54s32....
    ..54s32.....
    .4s332......
    4s32........
    .21.........
  `),
  fillet: drawSprite(`
    .....55443..
    ...55454333.
    .55454343432
    545434343322
    .3333332221.
    ..ccccbbba..
  `),
  patty: drawSprite(`
    ...544443...
    .5443434333.
    544343343332
    343334333221
    .2233222211.
    ...221111...
  `),
  skewer: drawSprite(`
    ...........w
    ........54v.
    .......5432.
    .....sr322..
    ....DCrq....
    ...DCBB.....
    ..543A......
    ..432.......
    .vu.........
    vu..........
  `),
  popsicle: drawSprite(`
    .5443.
    544332
    5k4332
    4433k2
    443332
    4k3322
    hhgggf
    ..wv..
    ..wv..
    ..vu..
  `),
  leafy_vegetable: drawSprite(`
    ...54443...
    .445544332.
    43545434332
    43454343322
    34344343232
    23433432322
    .223332221.
    ...22211...
  `),
};
