const BRITISH_SPELLINGS = {
  aluminium: 'aluminum',
  armour: 'armor',
  armoured: 'armored',
  chiselled: 'chiseled',
  colour: 'color',
  crystalliser: 'crystallizer',
  energised: 'energized',
  fertiliser: 'fertilizer',
  fibre: 'fiber',
  grey: 'gray',
  mould: 'mold',
  oxidised: 'oxidized',
  oxidiser: 'oxidizer',
  pressurised: 'pressurized',
  stabiliser: 'stabilizer',
  sulphur: 'sulfur',
  sulphuric: 'sulfuric',
  vapour: 'vapor',
};

const LEVELS = { 1: 'i', 2: 'ii', 3: 'iii', 4: 'iv', 5: 'v' };

const ENGLISH_WORDS = {
  bookcase: 'bookshelf',
  cobble: 'cobblestone cobbled',
  cog: 'cogwheel',
  disc: 'disk',
  disk: 'disc',
  gold: 'golden',
  golden: 'gold',
  helm: 'helmet',
  knives: 'knife',
  leaf: 'leaves',
  legs: 'leggings',
  lt: 'light',
  pants: 'leggings',
  pick: 'pickaxe',
  pickax: 'pickaxe',
  plow: 'plough',
  powdered: 'powder',
  spade: 'shovel',
  staircase: 'stairs',
  trousers: 'leggings pants',
  w: 'with',
  wood: 'wooden',
};

const SPANISH_WORDS = {
  adoquin: 'roca',
  balde: 'cubo',
  banderin: 'estandarte',
  barco: 'barca',
  baul: 'cofre',
  betabel: 'remolacha',
  bote: 'barca',
  botella: 'frasco',
  cerca: 'valla',
  colorante: 'tinte',
  concreto: 'hormigon',
  cubeta: 'cubo',
  fierro: 'hierro',
  laja: 'losa',
  linterna: 'farol',
  mineral: 'mena',
  netherite: 'netherita',
  pantalones: 'grebas',
  papa: 'patata',
  pared: 'muro',
  pechera: 'peto',
  picota: 'pico',
  riel: 'rail',
  retono: 'brote',
  tabla: 'tablones',
  tintura: 'tinte',
  via: 'rail',
  vidrio: 'cristal',
};

/**
 * For a word that players type, the words that names have in its place, in any pack. Written as
 * `splitWords` gives them.
 */
export const SYNONYMS: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries({ ...BRITISH_SPELLINGS, ...LEVELS, ...ENGLISH_WORDS, ...SPANISH_WORDS }).map(
    ([word, synonyms]) => [word, synonyms.split(' ')],
  ),
);
