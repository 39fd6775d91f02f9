export const IMPORT_LIMITS = {
  fileBytes: 5 * 1024 * 1024,
  rows: 20_000,
  /** A longer row is shown cut short and matches nothing. */
  rowLength: 300,
} as const;
