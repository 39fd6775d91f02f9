import { createTakeOps, getLineId, getRemaining } from '@village-planner/domain';
import { combineLatest, map } from 'rxjs';
import { observeSpareAmounts } from '../../data/store/queries/storage.ts';
import type { Store } from '../../data/store/store.ts';
import { observeOpenLines } from './open-lines.ts';

/** The ops that move spare items to open lines, and how many of those lines stay incomplete. */
export function observeTakeOffer(store: Store, worldId: string, listId: string | null) {
  return combineLatest([
    observeOpenLines(store, worldId, listId),
    observeSpareAmounts(store, worldId),
  ]).pipe(
    map(([openLines, spareAmounts]) => {
      const lines = openLines.filter(({ itemId }) => spareAmounts.has(itemId));
      const remainingAmounts = new Map(lines.map((line) => [line.id, getRemaining(line)]));
      const ops = createTakeOps(lines, spareAmounts);
      const partialOps = ops.filter(
        ({ args }) => args.amount !== remainingAmounts.get(getLineId(args.listId, args.itemId)),
      );
      return { ops, partialCount: partialOps.length };
    }),
  );
}
