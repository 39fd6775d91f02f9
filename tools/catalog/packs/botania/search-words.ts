import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  aliases: {
    terra_plate: 'Agglomeration Plate',
    alfheim_portal: 'Elven Portal',
    livingrock: 'Living Rock',
  },
  aliasPatterns: [
    [/^Rune of (.+)/, '$1 Rune'],
    [/^Mystical (.+ (?:Petal|Flower))$/, '$1'],
    [/^(Manasteel|Terrasteel|Elementium) Ingot$/, '$1'],
  ],
  keywords: {
    'Guide Book, Manual, Guía': /^lexicon$/,
    'Magnet, Imán': /^magnet_ring/,
    'Battery, Batería': /^(mana_pool|mana_tablet)$/,
    'Generating Flower, Flor generadora':
      /^(dandelifeon|endoflame|entropinnyum|gourmaryllis|hydroangeas|kekimurus|munchdew|narslimmus|rafflowsia|rosa_arcana|shulk_me_not|spectrolus|thermalily)$/,
  },
};
