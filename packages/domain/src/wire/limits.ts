/** Bounds on one request or response. */
export const WIRE_LIMITS = {
  requestBytes: 2 * 1024 * 1024,
  /** UTF-16 code units of JSON in one batch. Each takes at most 3 bytes of `requestBytes`. */
  batchJsonLength: 650_000,
  opsPerExchange: 500,
  /** Changed rows in one response, not counting the rows of the ops that it answers. */
  rowsPerPage: 1_000,
  rowsPerSnapshotChunk: 2_000,
  chunksPerSnapshot: 2_500,
  eventsPerActivityPage: 500,
} as const;
