import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  keywords: {
    'Spell, Hechizo': /_focus$/,
  },
};
