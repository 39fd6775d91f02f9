/* Costs that Botania sets in code, not in its recipe files. */

export const ELVEN_TRADE_MANA_COST = 500;

export const FLOWER_MANA_COSTS = {
  'botania:marimorphosis': 12,
  'botania:orechid': 17_500,
  'botania:orechid_ignem': 20_000,
};

/** `manaCost` is for one vial. */
export const BREWS = {
  'botania:absorption': { manaCost: 7000, color: '#f2eb23' },
  'botania:allure': { manaCost: 2000, color: '#5aa8d8' },
  'botania:bloodthirst': { manaCost: 20_000, color: '#c30000' },
  'botania:clear': { manaCost: 4000, color: '#f4f4f4' },
  'botania:emptiness': { manaCost: 30_000, color: '#facfff' },
  'botania:feather_feet': { manaCost: 7000, color: '#26adff' },
  'botania:fire_resistance': { manaCost: 4000, color: '#f86900' },
  'botania:haste': { manaCost: 4000, color: '#f4a432' },
  'botania:healing': { manaCost: 6000, color: '#ff5ecc' },
  'botania:invisibility': { manaCost: 8000, color: '#aeaeae' },
  'botania:jump_boost': { manaCost: 4000, color: '#32f46d' },
  'botania:night_vision': { manaCost: 4000, color: '#7c4beb' },
  'botania:overload': { manaCost: 12_000, color: '#232323' },
  'botania:regen': { manaCost: 7000, color: '#fd6488' },
  'botania:regen_weak': { manaCost: 9000, color: '#fd9db4' },
  'botania:resistance': { manaCost: 4000, color: '#b44e17' },
  'botania:soul_cross': { manaCost: 10_000, color: '#47453d' },
  'botania:speed': { manaCost: 4000, color: '#59b7ff' },
  'botania:strength': { manaCost: 4000, color: '#ee3f3f' },
  'botania:water_breathing': { manaCost: 4000, color: '#84a7cf' },
};
