import {
  createLineLogOp,
  createTakeOps,
  getLineId,
  getRemaining,
  OpRefusedError,
  type LogEntry,
  type MaterialLine,
} from '@village-planner/domain';
import { loadLineCraft } from '../../data/commands/entry-ops.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { fetchQueryValue } from '../../data/store/queries/live-query.ts';
import { observeSpareAmounts } from '../../data/store/queries/storage.ts';
import type { Store } from '../../data/store/store.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { useEntryChange } from './use-entry-change.ts';

interface NamedLine extends Pick<MaterialLine, 'listId' | 'itemId'> {
  itemName: string;
}

async function fetchLine(store: Store, { listId, itemId }: NamedLine): Promise<MaterialLine> {
  const line = await store.tables.materialLines.fetchRow(getLineId(listId, itemId));
  if (!line) throw new OpRefusedError('GONE');
  return line;
}

async function fetchTakeOp(store: Store, line: MaterialLine) {
  return createTakeOps([line], await fetchQueryValue(observeSpareAmounts(store, line.worldId)))[0];
}

/** The entries on a material line. Each resolves with whether it was saved. */
export function useLogLine(worldId: string) {
  const { t } = useTranslation('logging');
  const store = useStore();
  const saveChange = useSaveChange(worldId);
  const createEntryChange = useEntryChange(worldId);

  async function describeEntry(line: MaterialLine, item: string, entry: LogEntry) {
    if (entry.mode !== 'done') return t(`logged.${entry.mode}`, { item, amount: entry.amount });
    const takeOp = await fetchTakeOp(store, line);
    return joinDetails(
      t('logged.doneWithAmount', { item, amount: getRemaining(line) }),
      takeOp && t('logged.takenPart', { amount: takeOp.args.amount }),
    );
  }

  function logAmount(namedLine: NamedLine, entry: LogEntry) {
    if (entry.mode === 'collected' && entry.amount === 0) return Promise.resolve(true);
    playHaptic('tap');
    return saveChange(async () => {
      const line = await fetchLine(store, namedLine);
      const op = createLineLogOp(line, entry, await loadLineCraft(store, line, entry));
      return createEntryChange([op], await describeEntry(line, namedLine.itemName, entry));
    });
  }

  function takeSpareItems(namedLine: NamedLine) {
    playHaptic('tap');
    return saveChange(async () => {
      const op = await fetchTakeOp(store, await fetchLine(store, namedLine));
      const amount = op?.args.amount ?? 0;
      const description = t('logged.taken', { item: namedLine.itemName, amount });
      return { ops: op ? [op] : [], description };
    });
  }

  return { logAmount, takeSpareItems };
}
