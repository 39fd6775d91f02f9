import { drawSprite } from '../../rendering/sprite.ts';

export const FOOD_SHAPES = {
  fruit: drawSprite(`
    ......u.hh.
    .....u.hg..
    ..544u433..
    .554443333.
    5*544333332
    55443333332
    44433333322
    44333333322
    .333333222.
    .333322221.
    ..222.211..
  `),
  berries: drawSprite(`
    ......gh..
    ....hgf.h.
    ...g..g...
    .554..g...
    5*433.554.
    443325*433
    .322144332
    ...554322.
    ..5*433...
    ..44332...
    ...322....
  `),
  melon_slice: drawSprite(`
    ..........dc.
    .........54cb
    ........544cb
    .......54k3cb
    ......54433cb
    .....54k333cb
    ...554433kcb.
    .554k3333cb..
    dc33333ccb...
    .bcccccbb....
  `),
  meat: drawSprite(`
    .....55444..
    ...55443333.
    ..5443d33332
    .544333d3332
    .4433d333322
    .43333d3322.
    ..33333222..
    ..sr2222....
    .sr.........
    ssr.........
    .rq.........
  `),
  fish: drawSprite(`
    ......cc......
    ....55443.....
    ..55444433..dc
    .5k44443333dc.
    544443333332b.
    .pp33333222cb.
    ..oppo222...b.
    .....cb.......
  `),
  pie: drawSprite(`
    ....wwwww....
    ..ww54443ww..
    .w544w43w33v.
    w44w433w3332v
    ww3333w3322vv
    .wwww3322vvu.
    ..vwwvvvvuu..
    ....uuuuu....
  `),
  cake: drawSprite(`
    ....55554...
    ..554CD4443.
    .5444BC44433
    .44444444333
    .4d44d433c32
    .dcdccc3cbb.
    .ssssrrrrqq.
    .dccccccbbb.
    ...cccbbb...
  `),
  cookie: drawSprite(`
    ...55444...
    .554a44333.
    .5444433a3.
    54a44333332
    4444a33a332
    44333333322
    .3a333a322.
    .33333222..
    ...2221....
  `),
  sandwich: drawSprite(`
    ...wwwwww...
    .wwrwwwrwvv.
    wwwwwwwvvvvu
    hghhghgghgfg
    .4433333322.
    .3332222221.
    wwwvvvvvvvuu
    .vvuuuuuuut.
  `),
  soup: drawSprite(`
    ...vvvvvv...
    .vv544443vv.
    w5443dc3332u
    ww443333c2uu
    .wwvvvvvvut.
    .wvvvvvuuut.
    ..vvvuuutt..
    ....uutt....
  `),
  cup: drawSprite(`
    ...j..j....
    ....j..j...
    ...........
    .ppppppp...
    p4544333o..
    pp33322oooo
    ppppooooo.o
    ppppoooon.n
    .ppoooonnn.
    ..oonnn....
  `),
  dessert: drawSprite(`
    .....R....
    ...ssRss..
    ..sssssrr.
    .j5544433i
    .j4443332i
    .jddcccbbi
    ..j43332i.
    ...jiiii..
    .....i....
    .....i....
    ...jjiii..
  `),
  candy: drawSprite(`
    ..........43
    ......554432
    ....554c43.2
    ...54c44c3..
    ...544c332..
    ...4c33c22..
    .4.433c22...
    .443322.....
    ..32........
  `),
  chocolate_bar: drawSprite(`
    .......544..
    ......54342.
    .....5423432
    ....54342432
    ...pp423432.
    ..dppp3432..
    .dccppo32...
    dcccccoo....
    .cccbba.....
    ..cbba......
    ...ba.......
  `),
  dough: drawSprite(`
    ....55544....
    ..555444443..
    .55444344433.
    5544434443332
    4444444333322
    .3333333222..
    ...222222....
  `),
  bottle: drawSprite(`
    ....wv...
    ...jvui..
    ....ji...
    ....ji...
    ...jiii..
    ..j5443i.
    .j5*4433i
    .j544332i
    .j443322i
    ..i3222i.
    ...iiii..
  `),
  vial: drawSprite(`
    ..wv.
    .jvui
    .jiii
    .j54i
    .j43i
    .j43i
    .j43i
    .j32i
    .j32i
    ..ii.
  `),
  wine_bottle: drawSprite(`
    ..wv..
    ..43..
    ..43..
    ..43..
    .5433.
    544332
    543332
    sssrrq
    sCCBrq
    sssrrq
    443322
    433221
    .2221.
  `),
  jar: drawSprite(`
    ..wwvvvu..
    ..vuuuut..
    ..jiiiii..
    .j554433i.
    j5*443332i
    j54ssrr32i
    j44srrq32i
    j44333322i
    .i332222i.
    ..iiiiii..
  `),
};
