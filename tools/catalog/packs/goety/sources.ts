import { END, OVERWORLD, type SourceRules } from '../../item-sources/rules.ts';

/** Model-labelled. */
export const sourceRules: SourceRules = {
  injectedTablePrefixes: { 'inject/': '' },
  lootTables: [
    {
      ids: 'chests/assembly_*',
      kind: 'chest',
      name: { en: 'Black Assembly', es: 'Asamblea negra' },
    },
    {
      ids: 'chests/blacksmith_*',
      kind: 'chest',
      name: { en: 'Ominous Blacksmith', es: 'Herrería ominosa' },
    },
    { ids: 'chests/crypt_*', kind: 'chest', name: { en: 'Crypt', es: 'Cripta' } },
    { ids: 'chests/dark_manor_*', kind: 'chest', name: { en: 'Dark Manor', es: 'Mansión oscura' } },
    { ids: 'chests/graveyard_*', kind: 'chest', name: { en: 'Graveyard', es: 'Cementerio' } },
    {
      ids: 'chests/ruined_monastery_*',
      kind: 'chest',
      name: { en: 'Ruined Monastery', es: 'Monasterio en ruinas' },
    },
    { ids: 'chests/shack_*', kind: 'chest', name: { en: 'Blighted Shack', es: 'Choza marchita' } },
    {
      ids: 'chests/shrine_*',
      kind: 'chest',
      name: { en: 'Wind Shrine', es: 'Santuario del viento' },
    },
    {
      ids: 'chests/sorcerous_keep_*',
      kind: 'chest',
      name: { en: 'Sorcerous Keep', es: 'Torreón hechicero' },
    },
    {
      ids: 'chests/spider_den_*',
      kind: 'chest',
      name: { en: 'Spider Den', es: 'Guarida de arañas' },
    },
    {
      ids: 'gameplay/void_spawner_* gameplay/void_vault_reward',
      kind: 'chest',
      dimension: END,
      name: { en: 'Final Terminal', es: 'Terminal final' },
    },
    {
      ids: 'archaeology/buried_ritual',
      kind: 'archaeology',
      name: { en: 'Buried Ritual', es: 'Ritual enterrado' },
    },
    {
      ids: 'archaeology/ruined_monastery',
      kind: 'archaeology',
      name: { en: 'Ruined Monastery', es: 'Monasterio en ruinas' },
    },
    {
      ids: 'archaeology/spider_den',
      kind: 'archaeology',
      name: { en: 'Spider Den', es: 'Guarida de arañas' },
    },
    { ids: 'entities/apostle_2', kind: 'mob', from: 'goety:apostle' },
    {
      ids: 'gameplay/*_bartering',
      kind: 'other',
      name: { en: 'Barter with witches and cultists', es: 'Trueque con brujas y cultistas' },
    },
    {
      ids: 'gameplay/treasure_pouch',
      kind: 'other',
      name: { en: 'Open a treasure pouch', es: 'Abre una bolsa del tesoro' },
    },
  ],
  naturalBlocks: [
    {
      ids: 'chorus_log chorus_leaves chorus_blossom_leaves haunted_log',
      kind: 'crop',
      note: { en: 'Grow it from its sapling', es: 'Se cultiva a partir de su brote' },
    },
    {
      ids: 'henbane deadly_nightshade',
      kind: 'crop',
      note: {
        en: 'Farm it; a scythe gets seeds from grass',
        es: 'Se cultiva; una guadaña saca semillas de la hierba',
      },
    },
    {
      ids: 'chorus_fern chorus_fern_sprout chorus_tall_grass large_chorus_fern',
      kind: 'crop',
      note: {
        en: 'Use bone meal on a chorus grass block',
        es: 'Usa polvo de hueso en un bloque de césped chorus',
      },
    },
    {
      ids: 'chorus_sprout chorus_stalk large_chorus_stalk end_growth_vines',
      kind: 'crop',
      note: { en: 'Use bone meal on End growth', es: 'Usa polvo de hueso en la maleza del End' },
    },
    {
      ids: '*sienna_grass *sienna_fern windswept_dead_bush firethorn !potted_*',
      kind: 'crop',
      note: { en: 'Use bone meal on red moss', es: 'Usa polvo de hueso en musgo rojo' },
    },
    {
      ids: 'end_rock end_soil end_basalt end_mud end_limestone_growth cobbled_end_stone corrupt_chorus_log end_grass end_grass_sprout tall_end_grass',
      dimension: END,
      note: {
        en: 'Goety’s structures on the outer islands',
        es: 'Estructuras de Goety en las islas exteriores',
      },
    },
    {
      ids: 'crypt_bookshelf crypt_chest crypt_urn',
      place: 'structures',
      note: { en: 'Crypts', es: 'Criptas' },
    },
    {
      ids: 'spider_sac',
      place: 'structures',
      note: { en: 'Spider dens', es: 'Guaridas de arañas' },
    },
  ],
  usualItemsByOrigin: { 'goety:wraith': 'ectoplasm' },
  fallbackItems: [
    {
      ids: '*_spawn_egg pedestal_dummy soul_energy void_frame void_shrine void_spawner void_vault spider_mother_den hardened_leaves magic_thorn */spasms',
      kind: 'unobtainable',
    },
    {
      ids: 'enchanted_book/*',
      kind: 'trade',
      from: 'minecraft:librarian',
      dimension: OVERWORLD,
      level: 1,
    },
    { ids: 'soul_ruby', kind: 'mob', from: 'goety:vizier' },
    { ids: 'crone_hat', kind: 'mob', from: 'goety:crone' },
    { ids: 'unholy_blood', kind: 'mob', from: 'goety:apostle' },
    { ids: 'redstone_golem_skull', kind: 'mob', from: 'goety:hostile_redstone_golem' },
    { ids: 'redstone_monstrosity_head', kind: 'mob', from: 'goety:hostile_redstone_monstrosity' },
    { ids: 'grave_golem_skull', kind: 'mob', from: 'goety:grave_golem' },
    {
      ids: 'howling_soul',
      kind: 'mob',
      from: 'goety:black_beast',
      note: { en: 'When your own servant dies', es: 'Cuando muere tu propio sirviente' },
    },
    {
      ids: 'soul_jar',
      kind: 'mob',
      from: 'goety:necromancer',
      note: { en: 'When your own servant dies', es: 'Cuando muere tu propio sirviente' },
    },
    {
      ids: 'pithos',
      dimension: OVERWORLD,
      place: 'structures',
      note: { en: 'Crypts', es: 'Criptas' },
    },
    { ids: 'ice_cube', note: { en: 'Pulverize ice', es: 'Pulveriza hielo' } },
    {
      ids: 'void_minor_spread',
      note: {
        en: 'Craft it from the larger void spread',
        es: 'Se fabrica con una mancha de vacío grande',
      },
    },
    {
      ids: 'tall_sienna_grass large_sienna_fern',
      kind: 'crop',
      dimension: OVERWORLD,
      note: {
        en: 'Plant the short kind where you want it and use bone meal',
        es: 'Planta la variedad baja en su sitio y usa polvo de hueso',
      },
    },
    {
      ids: 'blazing_helm',
      kind: 'mob',
      from: 'goety:wildfire',
      note: { en: 'When your own servant dies', es: 'Cuando muere tu propio sirviente' },
    },
    {
      ids: 'tall_skull',
      dimension: OVERWORLD,
      place: 'mobs',
      isOccasional: true,
      note: {
        en: 'Dropped by villagers, illagers and witches',
        es: 'Lo sueltan aldeanos, maldeanos y brujas',
      },
    },
    {
      ids: 'spent_totem',
      note: {
        en: 'Left when a totem of souls runs out',
        es: 'Queda al agotarse un tótem de almas',
      },
    },
    {
      ids: 'rotten_log rotten_leaves marsh_log marsh_leaves',
      kind: 'crop',
      dimension: OVERWORLD,
      note: { en: 'Grow it from its sapling', es: 'Se cultiva a partir de su brote' },
    },
    {
      ids: 'cobbled_siltstone',
      tool: 'pickaxe',
      note: { en: 'Mine smooth siltstone', es: 'Pica limolita lisa' },
    },
    {
      ids: 'chorus_blossom_vines_pruned',
      tool: 'shears',
      note: { en: 'Prune chorus blossom vines', es: 'Poda las enredaderas de chorus florecido' },
    },
    {
      ids: 'void_bottle void_bucket end_mud_bottle end_mineral_*',
      dimension: END,
      note: {
        en: 'Fill it from a pool in Goety’s End structures',
        es: 'Se llena en las pozas de las estructuras de Goety en el End',
      },
    },
    {
      ids: 'cursed_knight_*_old',
      note: {
        en: 'Put the current piece in a cursed infuser',
        es: 'Pon la pieza actual en un infusor maldito',
      },
    },
    {
      ids: 'chipped_dark_anvil damaged_dark_anvil',
      note: {
        en: 'A dark anvil wears down with use',
        es: 'Un yunque oscuro se desgasta con el uso',
      },
    },
    {
      ids: 'brew *_brew',
      note: { en: 'Brew it in a witch’s cauldron', es: 'Se prepara en un caldero de bruja' },
    },
  ],
};
