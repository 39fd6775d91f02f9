import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  packNames: 'Primal Magic',
  keywords: {
    'Guide Book, Manual, Guía': /^grimoire$/,
    'Battery, Batería': /^mana_(nexus|singularity)$/,
    'Scanner, Escáner': /^arcanometer$/,
  },
};
