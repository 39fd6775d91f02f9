import { END, NETHER, type LootTableRule } from '../../../item-sources/rules.ts';

/** Model-labelled and model-translated: the game has no names for its structures. */
export const lootTables: LootTableRule[] = [
  {
    ids: 'chests/abandoned_camp_* barrels/abandoned_camp_*',
    kind: 'chest',
    name: { en: 'Abandoned Camp', es: 'Campamento abandonado' },
  },
  {
    ids: 'chests/abandoned_mineshaft',
    kind: 'chest',
    name: { en: 'Mineshaft', es: 'Mina abandonada' },
  },
  {
    ids: 'chests/ancient_city*',
    kind: 'chest',
    name: { en: 'Ancient City', es: 'Ciudad antigua' },
  },
  {
    ids: 'chests/bastion_*',
    kind: 'chest',
    dimension: NETHER,
    name: { en: 'Bastion Remnant', es: 'Bastión en ruinas' },
  },
  {
    ids: 'chests/buried_treasure',
    kind: 'chest',
    name: { en: 'Buried Treasure', es: 'Tesoro enterrado' },
  },
  {
    ids: 'chests/desert_pyramid',
    kind: 'chest',
    name: { en: 'Desert Pyramid', es: 'Pirámide del desierto' },
  },
  {
    ids: 'chests/end_city_treasure',
    kind: 'chest',
    dimension: END,
    name: { en: 'End City', es: 'Ciudad del End' },
  },
  { ids: 'chests/igloo_chest', kind: 'chest', name: { en: 'Igloo', es: 'Iglú' } },
  {
    ids: 'chests/jungle_temple*',
    kind: 'chest',
    name: { en: 'Jungle Temple', es: 'Templo de la jungla' },
  },
  {
    ids: 'chests/nether_bridge',
    kind: 'chest',
    dimension: NETHER,
    name: { en: 'Nether Fortress', es: 'Fortaleza del Nether' },
  },
  {
    ids: 'chests/pillager_outpost',
    kind: 'chest',
    name: { en: 'Pillager Outpost', es: 'Puesto de saqueadores' },
  },
  {
    ids: 'chests/ruined_portal',
    kind: 'chest',
    name: { en: 'Ruined Portal', es: 'Portal en ruinas' },
  },
  { ids: 'chests/shipwreck_*', kind: 'chest', name: { en: 'Shipwreck', es: 'Naufragio' } },
  { ids: 'chests/simple_dungeon', kind: 'chest', name: { en: 'Dungeon', es: 'Mazmorra' } },
  { ids: 'chests/stronghold_*', kind: 'chest', name: { en: 'Stronghold', es: 'Fortaleza' } },
  {
    ids: 'chests/trial_chambers/reward',
    kind: 'chest',
    name: { en: 'Trial Chambers Vault', es: 'Arca de cámara de desafío' },
  },
  {
    ids: 'chests/trial_chambers/reward_ominous',
    kind: 'chest',
    name: { en: 'Ominous Vault', es: 'Arca ominosa' },
  },
  {
    ids: '*/trial_chambers/* !*/reward*',
    kind: 'chest',
    name: { en: 'Trial Chambers', es: 'Cámara de desafío' },
  },
  {
    ids: 'spawners/trial_chamber/* !*_when_ominous',
    kind: 'chest',
    name: { en: 'Trial Spawner', es: 'Generador de desafío' },
  },
  {
    ids: 'spawners/ominous/*',
    kind: 'chest',
    name: { en: 'Ominous Trial Spawner', es: 'Generador de desafío ominoso' },
  },
  {
    ids: 'chests/underwater_ruin_*',
    kind: 'chest',
    name: { en: 'Ocean Ruins', es: 'Ruinas oceánicas' },
  },
  { ids: 'chests/village*', kind: 'chest', name: { en: 'Village', es: 'Aldea' } },
  {
    ids: 'chests/woodland_mansion',
    kind: 'chest',
    name: { en: 'Woodland Mansion', es: 'Mansión del bosque' },
  },
  {
    ids: 'archaeology/desert_pyramid',
    kind: 'archaeology',
    name: { en: 'Desert Pyramid', es: 'Pirámide del desierto' },
  },
  {
    ids: 'archaeology/desert_well',
    kind: 'archaeology',
    name: { en: 'Desert Well', es: 'Pozo del desierto' },
  },
  {
    ids: 'archaeology/ocean_ruin_cold',
    kind: 'archaeology',
    name: { en: 'Cold Ocean Ruins', es: 'Ruinas oceánicas frías' },
  },
  {
    ids: 'archaeology/ocean_ruin_warm',
    kind: 'archaeology',
    name: { en: 'Warm Ocean Ruins', es: 'Ruinas oceánicas cálidas' },
  },
  {
    ids: 'archaeology/trail_ruins_*',
    kind: 'archaeology',
    name: { en: 'Trail Ruins', es: 'Ruinas perdidas' },
  },
  { ids: 'gameplay/fishing', kind: 'fishing', name: { en: 'Fishing', es: 'Pesca' } },
  { ids: 'gameplay/piglin_bartering', kind: 'barter', from: 'minecraft:piglin', dimension: NETHER },
  {
    ids: 'gameplay/sniffer_digging',
    kind: 'other',
    name: { en: 'Dug up by a sniffer', es: 'Lo desentierra un sniffer' },
  },
  {
    ids: 'gameplay/cat_morning_gift',
    kind: 'other',
    name: { en: 'A tame cat’s morning gift', es: 'Regalo matutino de un gato domesticado' },
  },
];
