import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { createItemSearch } from '@village-planner/catalog/search';
import type { Verb } from '../verb.ts';

export const verb: Verb = {
  usage: 'search TEXT [--language en|es]',
  options: { language: { type: 'string', default: 'en' } },
  run({ positionals, options: { language }, scope }) {
    if (positionals.length === 0 || (language !== 'en' && language !== 'es')) {
      throw new Error(`Usage: ${verb.usage}`);
    }
    return createItemSearch(loadItemCatalog().items)
      .search(positionals.join(' '), { language, scope, includesSubstances: true })
      .map((item) => item.id);
  },
};
