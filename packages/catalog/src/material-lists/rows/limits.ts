export const IMPORT_LIMITS = {
  fileBytes: 5 * 1024 * 1024,
  rows: 20_000,
  /** A longer entry or cell is shown cut short and matches nothing. */
  rowLength: 300,
  /** A line with more cells is read as typed text. */
  columns: 100,
} as const;
