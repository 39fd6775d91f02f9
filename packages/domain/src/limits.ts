/** Limits that the app and the server both enforce. Text lengths count graphemes. */
export const LIMITS = {
  /** One entered amount, and the target of a line. */
  amount: 1_000_000,
  /** The accumulated `have` of a line or a stock. */
  total: 1_000_000_000,
  /** World, list and member names. */
  nameLength: 40,
  customItemNameLength: 80,
  taskTitleLength: 120,
  noteLength: 120,
  listsPerWorld: 500,
  /** Material lines and tasks together. */
  linesPerList: 5_000,
  membersPerWorld: 20,
  packsPerWorld: 64,
  stockChangesPerOp: 500,
} as const;
