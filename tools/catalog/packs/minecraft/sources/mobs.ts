import { END, NETHER, OVERWORLD, type Label } from '../../../item-sources/rules.ts';

/** Model-labelled. These mobs spawn by rules that biome data lacks. */
export const mobDetails: Label[] = [
  {
    ids: 'blaze wither_skeleton',
    dimension: NETHER,
    note: { en: 'Fortresses', es: 'Fortalezas del Nether' },
  },
  {
    ids: 'guardian elder_guardian',
    dimension: OVERWORLD,
    place: 'oceans',
    note: { en: 'Ocean monuments', es: 'Monumentos oceánicos' },
  },
  { ids: 'cod salmon pufferfish tropical_fish squid dolphin drowned nautilus', place: 'oceans' },
  { ids: 'glow_squid', note: { en: 'Dark underground water', es: 'Aguas subterráneas oscuras' } },
  { ids: 'shulker', dimension: END, note: { en: 'End cities', es: 'Ciudades del End' } },
  {
    ids: 'evoker vindicator',
    dimension: OVERWORLD,
    note: { en: 'Raids and woodland mansions', es: 'Invasiones y mansiones del bosque' },
  },
  {
    ids: 'pillager',
    dimension: OVERWORLD,
    note: { en: 'Captains at outposts and on patrol', es: 'Capitanes de puestos y patrullas' },
  },
  {
    ids: 'breeze',
    dimension: OVERWORLD,
    place: 'structures',
    note: { en: 'Trial chambers', es: 'Cámaras de desafío' },
  },
  { ids: 'warden', dimension: OVERWORLD, biomes: ['minecraft:deep_dark'] },
  {
    ids: 'cow pig sheep chicken',
    place: 'farms',
    biomes: undefined,
    note: { en: 'Grassy biomes; breed them', es: 'En biomas con hierba; se pueden criar' },
  },
  { ids: 'ravager', dimension: OVERWORLD, note: { en: 'Raids', es: 'Invasiones' } },
  { ids: 'cave_spider', dimension: OVERWORLD, note: { en: 'Mineshafts', es: 'Minas abandonadas' } },
  { ids: 'iron_golem cat', dimension: OVERWORLD, note: { en: 'Villages', es: 'Aldeas' } },
  {
    ids: 'slime',
    note: {
      en: 'Swamps at night, and slime chunks below Y 40',
      es: 'Pantanos de noche y chunks de slime bajo Y 40',
    },
  },
  {
    ids: 'enderman',
    note: {
      en: 'At night; many in warped forests and the End',
      es: 'De noche; abundan en bosques distorsionados y el End',
    },
  },
  {
    ids: 'phantom',
    dimension: OVERWORLD,
    note: {
      en: 'At night, after three days without sleep',
      es: 'De noche, tras tres días sin dormir',
    },
  },
  {
    ids: 'zombie skeleton creeper spider',
    note: { en: 'At night and in dark caves', es: 'De noche y en cuevas oscuras' },
  },
];
