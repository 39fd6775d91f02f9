import { END, NETHER, OVERWORLD, type Label } from '../../../item-sources/rules.ts';

/** Model-labelled. */
export const items: Label[] = [
  {
    ids: 'white_wool',
    kind: 'mob',
    from: 'minecraft:sheep',
    dimension: OVERWORLD,
    place: 'farms',
    tool: 'shears',
  },
  {
    ids: '*_wool !white_wool',
    kind: 'mob',
    from: 'minecraft:sheep',
    dimension: OVERWORLD,
    place: 'farms',
    tool: 'shears',
    note: { en: 'Dye it once, then shear it', es: 'Tíñela una vez y esquílala' },
  },
  {
    ids: 'egg',
    kind: 'mob',
    from: 'minecraft:chicken',
    dimension: OVERWORLD,
    place: 'farms',
    note: { en: 'Laid every few minutes', es: 'Pone uno cada pocos minutos' },
  },
  {
    ids: 'blue_egg',
    dimension: OVERWORLD,
    place: 'farms',
    note: {
      en: 'Laid by the chickens of cold biomes',
      es: 'Lo ponen las gallinas de biomas fríos',
    },
  },
  {
    ids: 'brown_egg',
    dimension: OVERWORLD,
    place: 'farms',
    note: {
      en: 'Laid by the chickens of warm biomes',
      es: 'Lo ponen las gallinas de biomas cálidos',
    },
  },
  {
    ids: 'honeycomb',
    from: 'minecraft:bee_nest',
    dimension: OVERWORLD,
    place: 'farms',
    tool: 'shears',
    note: {
      en: 'When full; a campfire below calms the bees',
      es: 'Cuando esté llena; una fogata debajo calma a las abejas',
    },
  },
  {
    ids: 'honey_bottle',
    from: 'minecraft:bee_nest',
    dimension: OVERWORLD,
    place: 'farms',
    note: { en: 'Use a glass bottle when it is full', es: 'Usa un frasco cuando esté llena' },
  },
  {
    ids: 'armadillo_scute',
    kind: 'mob',
    from: 'minecraft:armadillo',
    dimension: OVERWORLD,
    tool: 'brush',
    biomes: ['minecraft:savanna', 'minecraft:badlands'],
  },
  {
    ids: 'turtle_scute',
    kind: 'mob',
    from: 'minecraft:turtle',
    dimension: OVERWORLD,
    biomes: ['minecraft:beach'],
    note: { en: 'Dropped when a baby grows up', es: 'La suelta una cría al crecer' },
  },
  {
    ids: 'turtle_egg',
    kind: 'block',
    from: 'minecraft:turtle_egg',
    dimension: OVERWORLD,
    tool: 'silk_touch',
    biomes: ['minecraft:beach'],
    note: { en: 'Breed turtles on their home beach', es: 'Cría tortugas en su playa natal' },
  },
  {
    ids: 'goat_horn',
    kind: 'mob',
    from: 'minecraft:goat',
    dimension: OVERWORLD,
    place: 'mountains',
    note: {
      en: 'Dropped when it rams stone or a log',
      es: 'Lo suelta al embestir piedra o un tronco',
    },
  },
  {
    ids: 'nether_star',
    kind: 'mob',
    from: 'minecraft:wither',
    note: {
      en: 'Summon it with soul sand and three skulls',
      es: 'Invócalo con arena de almas y tres cráneos',
    },
  },
  {
    ids: 'trident',
    kind: 'mob',
    from: 'minecraft:drowned',
    dimension: OVERWORLD,
    place: 'oceans',
    isOccasional: true,
    bonus: 'looting',
    note: { en: 'Only those that hold one', es: 'Solo los que llevan uno' },
  },
  {
    ids: 'nautilus_shell',
    kind: 'mob',
    from: 'minecraft:drowned',
    dimension: OVERWORLD,
    place: 'oceans',
    note: { en: 'Only those that hold one', es: 'Solo los que llevan uno' },
  },
  {
    ids: 'creeper_head skeleton_skull zombie_head',
    dimension: OVERWORLD,
    place: 'mobs',
    note: {
      en: 'Have a charged creeper blow up the mob',
      es: 'Haz que un creeper cargado mate a la criatura',
    },
  },
  {
    ids: 'piglin_head',
    dimension: NETHER,
    note: {
      en: 'Have a charged creeper blow up a piglin',
      es: 'Haz que un creeper cargado mate a un piglin',
    },
  },
  {
    ids: 'music_disc_13 music_disc_cat music_disc_blocks music_disc_chirp music_disc_far music_disc_mall music_disc_mellohi music_disc_stal music_disc_strad music_disc_ward music_disc_11 music_disc_wait',
    kind: 'mob',
    from: 'minecraft:creeper',
    dimension: OVERWORLD,
    note: { en: 'When a skeleton kills it', es: 'Cuando lo mata un esqueleto' },
  },
  {
    ids: 'music_disc_tears',
    kind: 'mob',
    from: 'minecraft:ghast',
    dimension: NETHER,
    note: { en: 'Kill it with its own fireball', es: 'Mátalo con su propia bola de fuego' },
  },
  {
    ids: 'music_disc_lava_chicken',
    kind: 'mob',
    from: 'minecraft:zombie',
    dimension: OVERWORLD,
    note: { en: 'A baby that rides a chicken', es: 'Un bebé montado en una gallina' },
  },
  {
    ids: 'ochre_froglight',
    kind: 'mob',
    from: 'minecraft:magma_cube',
    dimension: NETHER,
    note: {
      en: 'Have a temperate frog eat a small one',
      es: 'Haz que una rana templada coma uno pequeño',
    },
  },
  {
    ids: 'pearlescent_froglight',
    kind: 'mob',
    from: 'minecraft:magma_cube',
    dimension: NETHER,
    note: {
      en: 'Have a warm frog eat a small one',
      es: 'Haz que una rana cálida coma uno pequeño',
    },
  },
  {
    ids: 'verdant_froglight',
    kind: 'mob',
    from: 'minecraft:magma_cube',
    dimension: NETHER,
    note: { en: 'Have a cold frog eat a small one', es: 'Haz que una rana fría coma uno pequeño' },
  },
  {
    ids: 'resin_clump',
    dimension: OVERWORLD,
    place: 'forests',
    biomes: ['minecraft:pale_garden'],
    note: {
      en: 'Hit a creaking; resin forms around its heart',
      es: 'Golpea a un crepitante; la resina brota junto a su corazón',
    },
  },
  {
    ids: 'wither_rose',
    place: 'mobs',
    note: {
      en: 'Left where the wither kills a mob',
      es: 'Aparece donde el Wither mata a una criatura',
    },
  },
  {
    ids: 'flow_pottery_sherd guster_pottery_sherd scrape_pottery_sherd',
    dimension: OVERWORLD,
    place: 'structures',
    note: {
      en: 'Break the decorated pots of trial chambers',
      es: 'Rompe las vasijas de las cámaras de desafío',
    },
  },
  {
    ids: 'tall_grass large_fern',
    dimension: OVERWORLD,
    place: 'plains',
    note: {
      en: 'Plant the short kind where you want it and use bone meal',
      es: 'Planta la variedad baja en su sitio y usa polvo de hueso',
    },
  },
  { ids: 'saddle', kind: 'trade', from: 'minecraft:leatherworker', dimension: OVERWORLD, level: 5 },
  {
    ids: 'potion splash_potion lingering_potion',
    note: {
      en: 'Brew it; each effect has its own page',
      es: 'Se destila; cada efecto tiene su propia página',
    },
  },
  {
    ids: 'elytra',
    dimension: END,
    note: { en: 'In the item frame of an End ship', es: 'En el marco de un barco del End' },
  },
  {
    ids: 'dragon_egg',
    dimension: END,
    note: {
      en: 'Appears once, when the first dragon dies',
      es: 'Aparece una vez, al morir el primer dragón',
    },
  },
  {
    ids: 'dragon_breath',
    dimension: END,
    note: { en: 'Bottle the dragon’s breath cloud', es: 'Embotella la nube de aliento del dragón' },
  },
  {
    ids: 'torchflower pitcher_plant',
    kind: 'crop',
    dimension: OVERWORLD,
    note: {
      en: 'Grow it from what a sniffer digs up',
      es: 'Se cultiva con lo que desentierra un sniffer',
    },
  },
  {
    ids: 'enchanted_book enchanted_book/* !*/soul_speed_* !*/swift_sneak_* !*/wind_burst_*',
    kind: 'trade',
    from: 'minecraft:librarian',
    dimension: OVERWORLD,
    level: 1,
  },
  {
    ids: 'enchanted_book/soul_speed_*',
    kind: 'barter',
    from: 'minecraft:piglin',
    dimension: NETHER,
  },
  {
    ids: 'enchanted_book/swift_sneak_*',
    kind: 'chest',
    from: 'minecraft:chests/ancient_city',
    dimension: OVERWORLD,
  },
  {
    ids: 'bell',
    dimension: OVERWORLD,
    place: 'structures',
    note: { en: 'The meeting point of a village', es: 'La plaza de una aldea' },
  },
  { ids: 'chainmail_*', kind: 'trade', from: 'minecraft:armorer', dimension: OVERWORLD },
  {
    ids: 'experience_bottle',
    kind: 'trade',
    from: 'minecraft:cleric',
    dimension: OVERWORLD,
    level: 5,
  },
  {
    ids: 'globe_banner_pattern',
    kind: 'trade',
    from: 'minecraft:cartographer',
    dimension: OVERWORLD,
    level: 5,
  },
];

/** Model-labelled. */
export const fallbackItems: Label[] = [
  {
    ids: '*_spawn_egg *command_block* barrier bedrock budding_amethyst bundle chorus_plant debug_stick dirt_path end_portal_frame farmland frogspawn infested_* jigsaw knowledge_book light petrified_oak_slab player_head reinforced_deepslate spawner structure_* suspicious_sand suspicious_gravel test_* trial_spawner vault */luck',
    kind: 'unobtainable',
  },
  {
    ids: 'chipped_anvil damaged_anvil',
    note: { en: 'An anvil wears down with use', es: 'Un yunque se desgasta con el uso' },
  },
  {
    ids: 'dead_*_coral dead_*_coral_fan',
    dimension: OVERWORLD,
    place: 'oceans',
    tool: 'silk_touch',
    note: {
      en: 'Place live coral out of water, then mine it',
      es: 'Coloca coral vivo fuera del agua y pícalo',
    },
  },
  {
    ids: 'copper_golem_statue',
    note: {
      en: 'A fully oxidized copper golem turns into one',
      es: 'Un gólem de cobre oxidado del todo se convierte en una',
    },
  },
  {
    ids: 'sulfur_cube_bucket',
    dimension: OVERWORLD,
    place: 'underground',
    biomes: ['minecraft:sulfur_caves'],
    note: { en: 'Use a bucket on a sulfur cube', es: 'Usa un cubo en un cubo de azufre' },
  },
  {
    ids: 'firework_star',
    note: {
      en: 'Craft it from gunpowder and any dye',
      es: 'Se fabrica con pólvora y cualquier tinte',
    },
  },
  { ids: 'written_book', note: { en: 'Sign a book and quill', es: 'Firma un libro y pluma' } },
  {
    ids: 'tipped_arrow',
    kind: 'trade',
    from: 'minecraft:fletcher',
    dimension: OVERWORLD,
    level: 5,
  },
  {
    ids: 'enchanted_book/wind_burst_*',
    note: {
      en: 'Join two books of the level below on an anvil',
      es: 'Une dos libros del nivel anterior en un yunque',
    },
  },
];
