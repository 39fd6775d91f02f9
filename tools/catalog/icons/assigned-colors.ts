import type { IconColors } from '../../icons/rendering/palette.ts';

/** Items whose textures are absent, are tinted in code or measure unlike the item's appearance. */
const ASSIGNED_COLORS: readonly (readonly [itemIdPattern: RegExp, colors: IconColors])[] = [
  [/^ae2:tiny_tnt$/, ['#c93a28', '#e2e2e2', '#c93a28']],
  [/^botania:(avatar|bellows|mana_gun|livingwood_bow)$/, ['#6b3219', '#d9ad45', '#3fd3e8']],
  [/^botania:(mana_pylon|spark)$/, ['#55b4ee', '#e3b341', '#55b4ee']],
  [/^botania:natura_pylon$/, ['#54cf4c', '#e3b341', '#54cf4c']],
  [/^botania:(gaia_pylon|gaia_head|life_essence)$/, ['#ee8fc8', '#8fe0c0', '#ee8fc8']],
  [/^botania:corporea_(index|spark.*)$/, ['#9a86dd', '#4a3a80', '#c47cf0']],
  [/^botania:mana_tablet$/, ['#cfc8b4', '#8f8872', '#35c3f2']],
  [/^create:sticky_mechanical_piston$/, ['#876333', '#654623', '#6fbf5a']],
  [
    /^create:(wrench|precision_mechanism|brass_hand|smart_chute)$/,
    ['#dcae4c', '#6b4a26', '#dcae4c'],
  ],
  [/^create:netherite_diving_helmet$/, ['#4d474d', '#c9734f', '#c9734f']],
  [/^goety:(hardened|rotten|windswept)_leaves$/, ['#5d7a3a', '#3d5226', '#5d7a3a']],
  [/^goety:(redstone|inferno|wildfire|apostle).*_spawn_egg$/, ['#5c5350', '#e0412b', '#e0412b']],
  [
    /^goety:(leapleaf|poison|quick_growing|.*whisperer).*_spawn_egg$/,
    ['#4b7d35', '#b06bc4', '#b06bc4'],
  ],
  [/^goety:(bound_iceologer|cryologer|ice_golem)_spawn_egg$/, ['#a9d3ee', '#2c4f8f', '#2c4f8f']],
  [/^goety:.*(wraith|haunt|necromancer|wight).*_spawn_egg$/, ['#2f3550', '#6fd6e6', '#6fd6e6']],
  [/^mekanism:lead_ore$/, ['#767676', '#86aeb0', '#86aeb0']],
  [/^mekanism:(meka_tool|atomic_disassembler)$/, ['#b4b9bd', '#44474c', '#4fe0b0']],
  [
    /^primalmagick:(mundane_wand|modular_(wand|staff)|treefolk_spawn_egg)$/,
    ['#80592f', '#d9ad45', '#a565e0'],
  ],
  [/^primalmagick:sacred_shield$/, ['#f1ecc9', '#d9ad45', '#8fd8f0']],
  [/^spectrum:.+_structure_placer$/, ['#5f7fc9', '#ffffff', '#5f7fc9']],
];

export function findAssignedColors(itemId: string): IconColors | undefined {
  return ASSIGNED_COLORS.find(([itemIdPattern]) => itemIdPattern.test(itemId))?.[1];
}
