import type { OpInput } from '@village-planner/domain';
import { useSyncExternalStore } from 'react';

const MAX_HISTORY_LENGTH = 100;

export interface UndoableChange {
  listId: string;
  description: string;
  inverseOps: OpInput[];
}

/** This device's committed changes since the app started, oldest first. */
let history: UndoableChange[] = [];
const listeners = new Set<() => void>();

function setHistory(changes: UndoableChange[]): void {
  history = changes;
  for (const listener of listeners) listener();
}

function subscribeToHistory(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function rememberChange(change: UndoableChange): void {
  setHistory([...history, change].slice(-MAX_HISTORY_LENGTH));
}

export function forgetChange(change: UndoableChange): void {
  setHistory(history.filter((other) => other !== change));
}

export function findLastChange(listId: string): UndoableChange | undefined {
  return history.filter((change) => change.listId === listId).at(-1);
}

export function useLastChange(listId: string): UndoableChange | undefined {
  return useSyncExternalStore(subscribeToHistory, () => findLastChange(listId));
}
