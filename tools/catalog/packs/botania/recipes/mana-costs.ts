/* Costs that Botania sets in code, not in its recipe files. */

export const ELVEN_TRADE_MANA_COST = 500;

export const FLOWER_MANA_COSTS = {
  'botania:marimorphosis': 12,
  'botania:orechid': 17_500,
  'botania:orechid_ignem': 20_000,
};

/** For one vial. */
export const BREW_MANA_COSTS = {
  'botania:absorption': 7000,
  'botania:allure': 2000,
  'botania:bloodthirst': 20_000,
  'botania:clear': 4000,
  'botania:emptiness': 30_000,
  'botania:feather_feet': 7000,
  'botania:fire_resistance': 4000,
  'botania:haste': 4000,
  'botania:healing': 6000,
  'botania:invisibility': 8000,
  'botania:jump_boost': 4000,
  'botania:night_vision': 4000,
  'botania:overload': 12_000,
  'botania:regen': 7000,
  'botania:regen_weak': 9000,
  'botania:resistance': 4000,
  'botania:soul_cross': 10_000,
  'botania:speed': 4000,
  'botania:strength': 4000,
  'botania:water_breathing': 4000,
};
