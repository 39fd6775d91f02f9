import { STACKS_PER_SHULKER_BOX, type LineAmounts, type LogEntry } from '@village-planner/domain';
import type { ReactNode } from 'react';
import type { RowPosition } from '../../ui/index.ts';

/** What an `AmountList` tells each of its rows. */
export interface RowState {
  /** Within its section. */
  position: RowPosition;
  /** Of the whole list. */
  isLast: boolean;
  isOpen: boolean;
  isActive: boolean;
  isEditing: boolean;
  onToggle: (itemId: string) => void;
  onStopEditing: () => void;
}

/** No prop holds the plan, so that an entry renders only the rows whose amounts it changes. */
export interface AmountRowProps extends RowState, LineAmounts {
  testID: string;
  itemId: string;
  name: string;
  caption: string;
  stackSize: number;
  /** Small icons beside the name. */
  marks?: ReactNode;
  /** Shown below an open row's controls. */
  details: ReactNode;
  /** Resolves with whether the entry was saved. */
  onLog: (entry: LogEntry) => Promise<boolean>;
  onOpenAmount: () => void;
  onOpenMenu: () => void;
}

/** What a shulker box holds, if the row needs at least one. */
export function getShulkerBoxAmount({ target, stackSize }: AmountRowProps): number | undefined {
  const amount = stackSize * STACKS_PER_SHULKER_BOX;
  return target >= amount ? amount : undefined;
}
