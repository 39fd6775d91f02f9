import type { OpInput } from '@village-planner/domain';

function isLineEntry(op: OpInput): op is OpInput<'line.collect' | 'line.setHave'> {
  return op.kind === 'line.collect' || op.kind === 'line.setHave';
}

/** What the entries on lines among `ops` use up, by item id, less what they leave over. */
export function sumUsedInputs(ops: readonly OpInput[]): Map<string, number> {
  const amounts = new Map<string, number>();
  const changes = ops.filter(isLineEntry).flatMap(({ args }) => args.craft?.changes ?? []);
  for (const { itemId, delta } of changes) amounts.set(itemId, (amounts.get(itemId) ?? 0) - delta);
  return new Map([...amounts].filter(([, amount]) => amount > 0));
}

/** The same entry, using nothing up. */
export function removeCraft(op: OpInput): OpInput {
  if (!isLineEntry(op)) return op;
  const args = { ...op.args };
  delete args.craft;
  return { kind: op.kind, args } as OpInput;
}
