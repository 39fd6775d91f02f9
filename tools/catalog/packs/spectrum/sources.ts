import { END, NETHER, OVERWORLD, type SourceRules } from '../../item-sources/rules.ts';

const DEEPER_DOWN = 'spectrum:deeper_down';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  dimensions: [
    {
      id: DEEPER_DOWN,
      name: { en: 'Deeper Down', es: 'Las Profundidades' },
      biomes: [
        '#spectrum:in_deeper_down',
        'spectrum:noxshroom_forest',
        'spectrum:deep_dripstone_caves',
      ],
      rockRanges: { 'spectrum:blackslag_ore_replaceables': [-320, -65] },
      minY: -320,
      maxY: -65,
      place: 'otherDimensions',
    },
  ],
  biomeTagByFeatureId: {
    'spectrum:citrine_geode': 'minecraft:is_overworld',
    'spectrum:topaz_geode': 'minecraft:is_overworld',
    'spectrum:azurite_ore': 'minecraft:is_overworld',
    'spectrum:shimmerstone_ore': 'minecraft:is_overworld',
    'spectrum:stratine_ore': 'minecraft:is_nether',
    'spectrum:paltaeria_ore': 'minecraft:is_end',
    'spectrum:clover_patch': 'spectrum:clover_generating_in',
    'spectrum:colored_tree_patch': 'spectrum:colored_trees_generating_in',
    'spectrum:mermaids_brushes': 'spectrum:mermaids_brushes_generating_in',
    'spectrum:quitoxic_reeds': 'spectrum:quitoxic_reeds_generating_in',
  },
  ignoredChests: 'chests/sub_tables/*',
  lootTables: [
    {
      ids: 'chests/ancient_ruins_* chests/color_combinations_* chests/wireless_redstone_*',
      kind: 'chest',
      name: { en: 'Preservation Ruin', es: 'Ruina de preservación' },
    },
    {
      ids: 'chests/ruined_pedestal_*',
      kind: 'chest',
      name: { en: 'Pedestal Ruin', es: 'Pedestal en ruinas' },
    },
    {
      ids: 'chests/conservatory_entrance/*',
      kind: 'chest',
      name: { en: 'A Downward Path', es: 'Un camino descendente' },
    },
    {
      ids: 'chests/city_below/*',
      kind: 'chest',
      dimension: DEEPER_DOWN,
      name: { en: 'City Below', es: 'Ciudad inferior' },
    },
    {
      ids: 'chests/excavation_site/*',
      kind: 'chest',
      dimension: DEEPER_DOWN,
      name: { en: 'Excavation Site', es: 'Excavación' },
    },
    {
      ids: 'chests/forsaken_cathedral/*',
      kind: 'chest',
      dimension: DEEPER_DOWN,
      name: { en: 'Forsaken Cathedral', es: 'Catedral abandonada' },
    },
    {
      ids: 'chests/undergrowth_manor/*',
      kind: 'chest',
      dimension: DEEPER_DOWN,
      name: { en: 'Undergrowth Manor', es: 'Mansión del sotobosque' },
    },
    {
      ids: 'archaeology/ruined_pedestal_*',
      kind: 'archaeology',
      name: { en: 'Pedestal Ruin', es: 'Pedestal en ruinas' },
    },
    {
      ids: 'archaeology/undergrowth_manor',
      kind: 'archaeology',
      dimension: DEEPER_DOWN,
      name: { en: 'Undergrowth Manor', es: 'Mansión del sotobosque' },
    },
    {
      ids: 'entity/shooting_star/*',
      kind: 'other',
      name: { en: 'Break open a fallen shooting star', es: 'Abre una estrella fugaz caída' },
    },
    {
      ids: 'gameplay/fishing/deeper_down/fishing',
      kind: 'fishing',
      dimension: DEEPER_DOWN,
      name: { en: 'Fishing in the Deeper Down', es: 'Pesca en las Profundidades' },
    },
    {
      ids: 'gameplay/fishing/dragonrot/fishing',
      kind: 'fishing',
      dimension: DEEPER_DOWN,
      name: { en: 'Fishing in dragonrot', es: 'Pesca en podredumbre de dragón' },
    },
    {
      ids: 'gameplay/fishing/end/fishing',
      kind: 'fishing',
      dimension: END,
      name: { en: 'Fishing in the End', es: 'Pesca en el End' },
    },
    {
      ids: 'gameplay/fishing/lava/fishing',
      kind: 'fishing',
      dimension: NETHER,
      name: { en: 'Fishing in lava', es: 'Pesca en lava' },
    },
    {
      ids: 'gameplay/fishing/liquid_crystal/fishing',
      kind: 'fishing',
      name: { en: 'Fishing in liquid crystal', es: 'Pesca en cristal líquido' },
    },
    {
      ids: 'gameplay/fishing/midnight_solution/fishing',
      kind: 'fishing',
      name: { en: 'Fishing in midnight solution', es: 'Pesca en solución de medianoche' },
    },
    {
      ids: 'gameplay/fishing/mud/fishing',
      kind: 'fishing',
      name: { en: 'Fishing in mud', es: 'Pesca en lodo' },
    },
    {
      ids: 'gameplay/jade_vine_*',
      kind: 'crop',
      name: { en: 'Harvest jade vines', es: 'Cosecha enredaderas de jade' },
    },
    {
      ids: 'gameplay/sawblade_holly_*',
      kind: 'crop',
      dimension: DEEPER_DOWN,
      name: { en: 'Harvest sawblade holly', es: 'Cosecha acebo serrado' },
    },
    {
      ids: 'gameplay/nightdew_vine_rare_drop',
      kind: 'crop',
      dimension: DEEPER_DOWN,
      name: { en: 'Harvest nightdew vines', es: 'Cosecha enredaderas de rocío nocturno' },
    },
    {
      ids: 'gameplay/weeping_gala_sprig_resin',
      kind: 'crop',
      dimension: DEEPER_DOWN,
      name: { en: 'Harvest weeping gala fronds', es: 'Cosecha frondas de gala llorona' },
    },
    {
      ids: 'gameplay/stripping/*_noxcap_stripping',
      kind: 'other',
      dimension: DEEPER_DOWN,
      name: {
        en: 'Strip a noxcap stem with an axe',
        es: 'Descorteza un tallo de noxeta con un hacha',
      },
    },
    {
      ids: 'gameplay/kindling_clipping',
      kind: 'other',
      name: { en: 'Clip a kindling with shears', es: 'Esquila a un yescal' },
    },
  ],
  naturalBlocks: [
    {
      ids: 'black_log black_leaves brown_log brown_leaves white_log white_leaves gray_log gray_leaves light_gray_log light_gray_leaves',
      kind: 'crop',
      note: { en: 'Craft its sapling and grow it', es: 'Fabrica su brote y cultívalo' },
    },
    {
      ids: 'amaranth',
      kind: 'crop',
      note: {
        en: 'Farm it from grains found in ruins',
        es: 'Se cultiva con granos hallados en ruinas',
      },
    },
    {
      ids: 'blood_orchid',
      kind: 'crop',
      note: { en: 'Plant it and pluck its petals', es: 'Plántala y recoge sus pétalos' },
    },
    {
      ids: '*amethyst_ore *citrine_ore *topaz_ore !blackslag_*',
      place: 'underground',
      note: { en: 'Around geodes', es: 'Alrededor de las geodas' },
    },
    {
      ids: 'blackslag_moonstone_ore',
      dimension: DEEPER_DOWN,
      note: { en: 'Around geodes', es: 'Alrededor de las geodas' },
    },
    {
      ids: 'jadeite_lotus_flower jadeite_lotus_stem nephrite_blossom_leaves nephrite_blossom_stem',
      dimension: DEEPER_DOWN,
      biomes: ['spectrum:crystal_gardens'],
    },
    { ids: 'shimmel', dimension: DEEPER_DOWN, biomes: ['spectrum:noxshroom_forest'] },
    {
      ids: 'cracked_dragonbone',
      dimension: DEEPER_DOWN,
      biomes: ['spectrum:dragonrot_swamp'],
      note: {
        en: 'Crack a dragon fossil with an explosion',
        es: 'Agrieta un fósil de dragón con una explosión',
      },
    },
  ],
  blockDetails: [
    {
      ids: '*_log *_leaves !weeping_*',
      place: 'forests',
      note: {
        en: 'Rare in the wild; craft its sapling and grow it',
        es: 'Raro en la naturaleza; fabrica su brote y cultívalo',
      },
    },
    {
      ids: '*citrine_b* citrine_cluster *topaz_b* topaz_cluster',
      place: 'underground',
      note: { en: 'Geodes', es: 'Geodas' },
    },
  ],
  fallbackItems: [
    {
      ids: 'enchanted_book/*_4 enchanted_book/*_5',
      note: {
        en: 'Raise a lower book’s level in an enchanter',
        es: 'Sube el nivel de un libro inferior en un encantador',
      },
    },
    {
      ids: '*_spawn_egg creative_* *_structure_placer *preservation_* !*_turret_head dike_gate* dream_gate invisible_wall courier_statue item_bowl_enlightenment downstone budding_* *infested_* tilled_* suspicious_* !suspicious_brew cracked_end_portal_frame fading failing ruin spirit_sallow_* *_spirit_sallow_*',
      kind: 'unobtainable',
    },
    {
      ids: '*_head !*_vines_head',
      place: 'mobs',
      isOccasional: true,
      note: {
        en: 'Kill the mob with a Trophy Hunter weapon',
        es: 'Mata a la criatura con un arma de Cazador de trofeos',
      },
    },
    {
      ids: 'small_*_bud large_*_bud *_cluster',
      note: { en: 'Grow it in a Crystallarieum', es: 'Se cultiva en un cristalario' },
    },
    {
      ids: '*rock_candy *sugar_stick',
      note: {
        en: 'Grows on a sugar stick in liquid crystal',
        es: 'Crece en un palo de azúcar en cristal líquido',
      },
    },
    {
      ids: '*_shooting_star',
      dimension: OVERWORLD,
      place: 'plains',
      note: { en: 'Falls from the sky on some nights', es: 'Cae del cielo algunas noches' },
    },
    {
      ids: 'storm_stone',
      dimension: OVERWORLD,
      place: 'plains',
      note: { en: 'Left where lightning strikes', es: 'Aparece donde cae un rayo' },
    },
    {
      ids: 'radiating_ender',
      dimension: OVERWORLD,
      place: 'mobs',
      note: { en: 'Endermen place it', es: 'Lo colocan los enderman' },
    },
    {
      ids: '*_grass_block *_short_grass *_tall_grass *_spore_blossom',
      note: {
        en: 'Color the plain block with a paintbrush',
        es: 'Colorea el bloque normal con un pincel',
      },
    },
    {
      ids: '*_star_candy',
      isOccasional: true,
      note: {
        en: 'A rare result of baking star candy',
        es: 'Un resultado raro al hornear caramelo estelar',
      },
    },
    {
      ids: 'pure_certus_quartz* pure_fluix* pure_globette* pure_zinc*',
      note: {
        en: 'Grown from a material that another mod must add',
        es: 'Se cultiva con un material que debe añadir otro mod',
      },
    },
    {
      ids: 'jade_wine aqua_regia nectered_viognier suspicious_brew',
      note: {
        en: 'Ferment it in a titration barrel',
        es: 'Se fermenta en un barril de titulación',
      },
    },
    {
      ids: 'blazing_crystal',
      note: {
        en: 'Let lava touch a liquid crystal source',
        es: 'Haz que la lava toque una fuente de cristal líquido',
      },
    },
    {
      ids: 'frostbite_crystal',
      note: {
        en: 'Let water touch a liquid crystal source',
        es: 'Haz que el agua toque una fuente de cristal líquido',
      },
    },
    {
      ids: 'memory',
      note: {
        en: 'Make it from a mob’s head in a spirit instiller',
        es: 'Se crea con la cabeza de una criatura en un infusor de espíritus',
      },
    },
    {
      ids: 'hover_block',
      note: {
        en: 'Make stratine and paltaeria floatblocks collide',
        es: 'Haz chocar bloques flotantes de estratina y paltaeria',
      },
    },
    {
      ids: 'mysterious_compass',
      note: {
        en: 'Set a moonstone core in a mysterious locket',
        es: 'Engasta un núcleo de piedra lunar en un guardapelo misterioso',
      },
    },
    {
      ids: 'bucket_of_*',
      dimension: DEEPER_DOWN,
      note: { en: 'Catch the creature with a bucket', es: 'Atrapa a la criatura con un cubo' },
    },
    {
      ids: 'wet_lava_sponge',
      note: { en: 'Soak up lava with a lava sponge', es: 'Absorbe lava con una esponja de lava' },
    },
  ],
  items: [
    {
      ids: 'incandescent_essence',
      note: {
        en: 'Crush blazing crystal under an anvil',
        es: 'Aplasta cristal ardiente con un yunque',
      },
    },
    {
      ids: 'frostbite_essence',
      note: {
        en: 'Crush frostbite crystal under an anvil',
        es: 'Aplasta cristal gélido con un yunque',
      },
    },
    {
      ids: 'vegetal',
      note: {
        en: 'Let Fading eat plants, then break it',
        es: 'Deja que el Desvanecimiento coma plantas y rómpelo',
      },
    },
    {
      ids: 'neolith',
      note: {
        en: 'Let Failing eat obsidian, then break it',
        es: 'Deja que la Decadencia coma obsidiana y rómpela',
      },
    },
    {
      ids: 'bedrock_dust',
      note: {
        en: 'Let Ruin eat bedrock, then break it',
        es: 'Deja que la Ruina coma lecho de roca y rómpela',
      },
    },
    {
      ids: 'midnight_chip',
      place: 'mobs',
      note: {
        en: 'Dropped by mobs that die in midnight solution',
        es: 'Lo sueltan las criaturas que mueren en solución de medianoche',
      },
    },
    {
      ids: 'resonance_shard',
      dimension: DEEPER_DOWN,
      note: {
        en: 'Make hummingstones hum until they shatter',
        es: 'Haz sonar las piedras zumbadoras hasta que estallen',
      },
    },
  ],
};
