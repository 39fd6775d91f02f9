import { resolveItemId } from '@village-planner/catalog/items';
import type { JsonNode } from '../recipes/parsing/json-node.ts';
import type { Candidate, PackContext, SourceDraft } from './context.ts';
import { listNodes } from './data-pack.ts';
import { listResultItemIds } from './loot-items.ts';
import { OVERWORLD } from './rules.ts';

function readStack(stack: JsonNode) {
  return {
    itemId: resolveItemId(stack.get('id').asId()),
    count: stack.find('count')?.asNumber() ?? 1,
  };
}

function listOffers(context: PackContext, trade: JsonNode, seller: SourceDraft): Candidate[] {
  const modifiers = listNodes(trade.find('given_item_modifiers', 'given_item_modifier'));
  const { itemId: givenId, count } = readStack(trade.get('gives'));
  const isPriceRolled = modifiers.some((modifier) =>
    modifier.isTrue('include_additional_cost_component'),
  );
  const price = trade.pick('wants', 'additional_wants').map(readStack);
  const source = isPriceRolled ? seller : { ...seller, price, count };
  // The earliest level ranks first, and a trader without levels last.
  const chance = seller.level === undefined ? 0 : 1 / seller.level;
  return listResultItemIds(context, givenId, modifiers).map((itemId) => ({
    itemId,
    source,
    chance,
  }));
}

/** Empty before 26.1, when trades were code. A trade set's id is `PROFESSION/level_N`. */
export function listTradeCandidates(context: PackContext): Candidate[] {
  const { data } = context;
  const ownTradeById = new Map(data.listOwnEntries('villager_trade'));
  // A mod adds to a base-game set through the set's tag, which has the same id.
  const setIds = new Set(
    [...data.listOwnEntries('trade_set'), ...data.listOwnEntries('tags/villager_trade')].map(
      ([id]) => id,
    ),
  );
  return [...setIds].flatMap((setId) => {
    const [from, setName = ''] = setId.split('/');
    const level = setName.startsWith('level_') ? Number(setName.replace('level_', '')) : undefined;
    return data
      .resolveIds('villager_trade', data.findEntry('trade_set', setId)?.get('trades'))
      .flatMap((tradeId) => ownTradeById.get(tradeId) ?? [])
      .flatMap((trade) =>
        listOffers(context, trade, { kind: 'trade', from, dimension: OVERWORLD, level }),
      );
  });
}
