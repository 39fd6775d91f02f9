import { getRemaining, type MaterialLine } from '@village-planner/domain';

export interface ItemTotal {
  itemId: string;
  have: number;
  target: number;
  /** Summed line by line: one list's surplus does not cover another list. */
  remaining: number;
  listCount: number;
}

/** One total per item, most remaining first. */
export function sumLinesByItem(lines: readonly MaterialLine[]): ItemTotal[] {
  const totalsByItemId = new Map<string, ItemTotal>();
  for (const line of lines) {
    const { itemId } = line;
    const total = totalsByItemId.get(itemId) ?? {
      itemId,
      have: 0,
      target: 0,
      remaining: 0,
      listCount: 0,
    };
    total.have += line.have;
    total.target += line.target;
    total.remaining += getRemaining(line);
    total.listCount += 1;
    totalsByItemId.set(itemId, total);
  }
  return [...totalsByItemId.values()].sort((left, right) => right.remaining - left.remaining);
}
