import { loadSourceBook } from '@village-planner/catalog/sources';
import { chooseGameVersion, requireItem, type Verb } from '../verb.ts';

const USAGE = 'sources ITEM';

export const verb: Verb = {
  usage: USAGE,
  async run({ positionals, scope }) {
    const [itemArgument] = positionals;
    if (itemArgument === undefined || positionals.length > 1) {
      throw new Error(`Usage: inspect ${USAGE}`);
    }
    const itemId = requireItem(itemArgument).id;
    const gameVersion = chooseGameVersion(scope, [itemId]);
    return (await loadSourceBook({ ...scope, gameVersion })).getSources(itemId);
  },
};
