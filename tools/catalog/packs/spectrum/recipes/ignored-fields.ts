export const IGNORED_FIELDS = {
  // What recipe viewers show, and whether an input's item data carries over.
  '*': 'comment description reveal_secret_advancement secret copy_components copy_nbt',
  'spectrum:anvil_crushing':
    'crushedItemsPerPointOfDamage particleCount particleEffectIdentifier soundEventIdentifier',
  // The ink is listed as a requirement, without its rate.
  'spectrum:crystallarieum_growing': `additional_recipe_manager_outputs additional_recipe_viewer_results
    additives.ink_consumption_mod catalysts.ink_consumption_mod ink_cost_tier
    grows_without_catalyst growth_stage_states.Properties`,
  'spectrum:fusion_shrine': `advancement effects start_crafting_effect during_crafting_effects
    finish_crafting_effect play_crafting_finished_effects result.components world_conditions.type`,
  // Left over from when these were pedestal recipes.
  'spectrum:gated_crafting_shapeless': 'colors tier',
  'spectrum:pedestal': 'disable_yield_upgrades result.nbt',
  'spectrum:pedestal_shapeless': 'disable_yield_upgrades pattern',
  // The effect's strength, and its use in arrows, pendants and weapons.
  'spectrum:potion_workshop_brewing': `applicable_to_potion_fillables applicable_to_tipped_arrows
    base_duration_ticks ink_color ink_cost potency_hard_cap potency_modifier`,
  // A knowledge gem's data repeats `required_experience`.
  'spectrum:potion_workshop_crafting':
    'color ingredient1.predicates ingredient1.preview_components',
  // One memory misspells its creature.
  'spectrum:spirit_instiller': 'result.nbt',
  'spectrum:titration_barrel': 'fermentation fermentation_data',
};
