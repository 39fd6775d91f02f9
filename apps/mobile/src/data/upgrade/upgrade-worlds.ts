import {
  upgradeWorld,
  type ActivityEventV1,
  type CounterEntryV1,
  type WorldStateV1,
  type WorldUpgrade,
} from '@village-planner/domain/upgrade';
import type { Transaction } from '../store/database/transaction.ts';
import type { Store } from '../store/store.ts';
import { readConfirmedRows, visitConfirmedPages } from './version-1-tables.ts';

async function readWorldState(store: Store, world: WorldStateV1['world']): Promise<WorldStateV1> {
  const inWorld = 'shown.world_id = ?';
  const parameters = [world.id];
  return {
    world,
    members: await readConfirmedRows(store, 'members', inWorld, parameters),
    lists: await readConfirmedRows(store, 'lists', inWorld, parameters),
    materialLines: await readConfirmedRows(store, 'materialLines', inWorld, parameters),
    taskLines: await readConfirmedRows(store, 'taskLines', inWorld, parameters),
    stocks: await readConfirmedRows(store, 'stocks', inWorld, parameters),
    planChoices: await readConfirmedRows(store, 'planChoices', inWorld, parameters),
    taskEvents: await readConfirmedRows(
      store,
      'activityEvents',
      `${inWorld} and type = 'taskDone'`,
      parameters,
    ),
  };
}

/** Converts every world without the effects of its unsent ops. It commits `transaction` as it goes. */
export async function upgradeWorlds(store: Store, transaction: Transaction): Promise<void> {
  const upgradesByWorldId = new Map<string, WorldUpgrade>();
  for (const world of await readConfirmedRows<WorldStateV1['world']>(store, 'worlds', 'true', [])) {
    const upgrade = upgradeWorld(await readWorldState(store, world));
    upgradesByWorldId.set(world.id, upgrade);
    transaction.putRowSet(upgrade.rows);
    await transaction.commit();
  }
  await visitConfirmedPages<ActivityEventV1>(store, 'activityEvents', (events) => {
    const activityEvents = events.flatMap(
      (event) => upgradesByWorldId.get(event.worldId)?.upgradeEvent(event) ?? [],
    );
    transaction.putRowSet({ activityEvents });
    return transaction.commit();
  });
  await visitConfirmedPages<CounterEntryV1>(store, 'counterEntries', (entries) => {
    const counterEntries = entries.flatMap(
      (entry) => upgradesByWorldId.get(entry.worldId)?.upgradeEntry(entry) ?? [],
    );
    transaction.putRowSet({ counterEntries });
    return transaction.commit();
  });
}
