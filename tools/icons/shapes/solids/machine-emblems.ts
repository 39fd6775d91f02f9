/** What tells one machine's front from another's. At most 12 x 12 symbols. */
export const EMBLEMS = {
  fire: `
    .llllllll.
    lkkkkkkkkl
    lkkkOkkkkl
    lkkkOOkRkl
    lkROzOkOkl
    lROzzzOORl
    lROz*zzORl
    oooooooooo
  `,
  jaws: `
    llllllllll
    loooooooon
    lpkpkkpkpn
    lkkkkkkkkn
    lkkkOOkkkn
    lkpkppkpkn
    loooooooon
    nnnnnnnnnn
  `,
  sparkle: `
    llllllllll
    lkkkVVkkkn
    lkkV**Vkkn
    lkV*VVUVkn
    lkVVVUUVkn
    lkkVUUVkkn
    lkkkVVkkkn
    nnnnnnnnnn
  `,
  piston: `
    llllllllll
    lkkkonkkkn
    lkkkonkkkn
    lkppppppkn
    lkkkkkkkkn
    lkkyyyykkn
    lkppppppkn
    nnnnnnnnnn
  `,
  blade: `
    llllllllll
    lkkpkkpkkn
    lkkppppkkn
    lpppmmpppn
    lkppmmppkn
    lwwwwwwwwn
    lvvvvvvvvn
    nnnnnnnnnn
  `,
  infusion: `
    llllllllll
    lRRkkkkRRn
    lkRRkkRRkn
    lkkRRRRkkn
    lkkkRRkkkn
    lkppppppkn
    lkooooookn
    nnnnnnnnnn
  `,
  merge: `
    llllllllll
    lokkkkkkon
    lookkkkoon
    loooyyooon
    loooyyooon
    lookkkkoon
    lokkkkkkon
    nnnnnnnnnn
  `,
  droplet: `
    llllllllll
    lkkkVkkkkn
    lkkkVVkkkn
    lkkVVVUkkn
    lkV*VVUUkn
    lkVVVUUUkn
    lkkUUUUkkn
    nnnnnnnnnn
  `,
  tubes: `
    ooo....ooo
    jik.oo.jik
    jikllllyyx
    EDC.ll.zyx
    EDC.ll.yyx
    DCCllllyxx
    DCB....yxx
    mmm....mmm
  `,
  port: `
    ..llll..
    .lDDDCl.
    lDlkklBl
    lDkkkkBl
    lDkkkkBl
    lClkklBl
    .lBBBBl.
    ..llll..
  `,
  vent: `
    kkkkkkkk
    44444444
    kkkkkkkk
    44444444
    kkkkkkkk
    44444444
    kkkkkkkk
    44444444
  `,
  screen: `
    kkkkkkkkkk
    kEDDDDDDCk
    kDAAAACCCk
    kDCCCCCCCk
    kDAACAAACk
    kCCCCCCCBk
    kkkkkkkkkk
    ..........
    .h.R..lll.
  `,
  bolt: `
    ....zzk.
    ...zyk..
    ..zyk...
    .zyyyyyk
    .kkkyyk.
    ...yyk..
    ..yxk...
    ..xk....
  `,
  coil: `
    .llllllll.
    DDEEDDDCCB
    .kkkkkkkk.
    DDEEDDDCCB
    .kkkkkkkk.
    DDEEDDDCCB
    .kkkkkkkk.
    DDEEDDDCCB
    .llllllll.
  `,
  driveBays: `
    kkkkkkkkkk
    mmmhkmmmVk
    llllkllllk
    kkkkkkkkkk
    mmmVkmmmhk
    llllkllllk
    kkkkkkkkkk
    mmmhkmmmOk
    llllkllllk
    kkkkkkkkkk
  `,
  grid: `
    llllllllll
    lpolpolpol
    looloolool
    llllllllll
    lpolpolpol
    looloolool
    llllllllll
    lpolpolpol
    looloolool
    llllllllll
  `,
  core: `
    kkkkkkkk
    kEEDDDCk
    kEDCCCBk
    kDCEECBk
    kDCEDCBk
    kDCCCCBk
    kCBBBBAk
    kkkkkkkk
  `,
  fan: `
    kkkppokkkk
    kkkkpokkkk
    kkkkpokkkp
    kkkkonkkpp
    ooonmmoppo
    oppommnooo
    ppkknokkkk
    pkkkopkkkk
    kkkkopkkkk
    kkkkoppkkk
  `,
  eye: `
    ..kkkkkk..
    .kppCCppk.
    kppCkkCppk
    kppCkkCppk
    .kppCCppk.
    ..kkkkkk..
  `,
  dial: `
    ..yyyy..
    .yssssx.
    ysskssRx
    ysskssrx
    ysskkkrx
    ysssssrx
    .xrrrrx.
    ..xxxx..
  `,
  portal: `
    ..kkkkkk..
    .kCDDDDCk.
    kCDkkkkDCk
    kDkkEEkkDk
    kDkEkkkkDk
    kDkEkkkDCk
    kDkkEDDCkk
    kCDkkkkkkk
    .kCDDDCkk.
    ..kkkkkk..
  `,
};
