import type { LineAmounts } from '@village-planner/domain';
import { useLayoutEffect, useRef, useState } from 'react';

/** Adds `amount` to what a row shows until `write` settles. */
export type ShowPendingAmount = (amount: number, write: Promise<unknown>) => void;

interface PendingHave {
  /** A recycled row keeps its state, so the state names the row that it belongs to. */
  rowId: string;
  /** A total and not a delta, which would count twice once the stored amount includes it. */
  have: number;
  lastWrite: Promise<unknown>;
}

/**
 * A row's `have`, including the entries that are still being written. An entry that completes the
 * row waits for its write, which decides where a surplus goes.
 */
export function usePendingHave(
  rowId: string,
  { have, target }: LineAmounts,
): [number, ShowPendingAmount] {
  const [pending, setPending] = useState<PendingHave | null>(null);
  // Read through a ref, so that an entry does not change the callback of the row's buttons.
  const storedRef = useRef({ have, target });
  useLayoutEffect(() => {
    storedRef.current = { have, target };
  }, [have, target]);

  const showPendingAmount: ShowPendingAmount = (amount, write) => {
    const stored = storedRef.current;
    setPending((current) => {
      const nextHave = (current?.rowId === rowId ? current.have : stored.have) + amount;
      return nextHave < stored.target ? { rowId, have: nextHave, lastWrite: write } : current;
    });
    void write.finally(() =>
      setPending((current) => (current?.lastWrite === write ? null : current)),
    );
  };

  return [pending?.rowId === rowId ? pending.have : have, showPendingAmount];
}
