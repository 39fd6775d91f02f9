import type { SearchRules } from '../../search/search-rules.ts';

export const searchRules: SearchRules = {
  keywords: {
    'Guide Book, Manual, Guía': /^guidebook$/,
  },
};
