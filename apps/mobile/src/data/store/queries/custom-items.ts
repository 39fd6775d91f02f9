import { CUSTOM_ITEM_PREFIX, type OpInput } from '@village-planner/domain';
import { distinctUntilChanged, map, merge } from 'rxjs';
import { hasSameItems } from '../database/model-table.ts';
import { observeFetchedValue, shareQuery } from './live-query.ts';
import { observePlanChoices } from './worlds.ts';

const ICON_SUBJECT_PREFIX = 'icon ';

/** The op that draws the custom item `itemId` with the icon of `iconItemId`. */
export function createIconOp(itemId: string, iconItemId: string): OpInput {
  return {
    kind: 'plan.choose',
    args: { subject: ICON_SUBJECT_PREFIX + itemId, choice: iconItemId },
  };
}

/** Maps a custom item's id to the id of the item whose icon it takes. */
export const observeCustomIcons = shareQuery((store, worldId: string) =>
  observePlanChoices(store, worldId).pipe(
    map((choices) => choices.filter(({ subject }) => subject.startsWith(ICON_SUBJECT_PREFIX))),
    distinctUntilChanged(hasSameItems),
    map(
      (choices): ReadonlyMap<string, string> =>
        new Map(
          choices.flatMap(({ subject, choice }) =>
            choice === null ? [] : [[subject.slice(ICON_SUBJECT_PREFIX.length), choice]],
          ),
        ),
    ),
  ),
);

/** The custom items that the world has in a line or in Storage. */
export const observeCustomItemIds = shareQuery((store, worldId: string) => {
  const changes = merge(store.tables.materialLines.changes, store.tables.storageItems.changes);
  const pattern = `${CUSTOM_ITEM_PREFIX}*`;
  return observeFetchedValue({ changes }, async () => {
    const rows = await store.selectRows<{ itemId: string }>(
      `select itemId from materialLines where worldId = ? and itemId glob ? and not removed
       union select itemId from storageItems where worldId = ? and itemId glob ? and have > 0`,
      [worldId, pattern, worldId, pattern],
    );
    return rows.map(({ itemId }) => itemId);
  }).pipe(distinctUntilChanged(hasSameItems));
});
