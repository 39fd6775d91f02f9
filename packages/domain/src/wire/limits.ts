/** Bounds on one request or response. */
export const WIRE_LIMITS = {
  requestBytes: 2 * 1024 * 1024,
  /** UTF-16 code units of JSON in one batch. Each takes at most 3 bytes of `requestBytes`. */
  batchJsonLength: 650_000,
  opsPerExchange: 500,
  /** See `countOpEntries`. */
  entriesPerExchange: 2_500,
  /** Changed rows in one response, not counting the rows of the ops that it answers. */
  rowsPerPage: 1_000,
  rowsPerSnapshotChunk: 2_000,
  chunksPerSnapshot: 2_500,
  eventsPerActivityPage: 500,
} as const;

/** Bounds on one account. Each server instance counts requests and sockets by itself. */
export const ACCOUNT_LIMITS = {
  /** Shared worlds, whether owned or joined. */
  worlds: 200,
  unfinishedUploads: 5,
  sockets: 20,
  requestsPerMinute: 6_000,
} as const;
