/**
 * Applies `changes` field by field, where no op with a greater `at` has written the field.
 * Ops arrive in `seq` order, so an equal `at` wins. An undefined value is not a change.
 */
export function mergeFields<Row extends { fieldTimes: Record<string, number> }>(
  row: Row,
  changes: Partial<Row>,
  at: number,
): Row {
  let merged = row;
  for (const [field, value] of Object.entries<unknown>(changes)) {
    if (value === undefined || at < (row.fieldTimes[field] ?? 0)) continue;
    merged = { ...merged, [field]: value, fieldTimes: { ...merged.fieldTimes, [field]: at } };
  }
  return merged;
}

/** Maps an op's `claimed` argument to a row's `claimedBy` field. */
export function getClaimant(
  claimed: boolean | undefined,
  actorId: string,
): string | null | undefined {
  if (claimed === undefined) return undefined;
  return claimed ? actorId : null;
}
