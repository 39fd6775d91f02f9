import { type } from 'arktype';
import { OP_NOTICES, REFUSAL_REASONS } from '../ops/outcome.ts';
import { opEnvelopeSchema } from '../ops/schemas.ts';
import { rowSchemas } from '../rows/schemas.ts';
import { createSnapshotTableSchemas } from '../snapshot/schema.ts';
import { countSchema, timestampSchema, uuidSchema } from '../validation/fields.ts';
import { WIRE_LIMITS } from './limits.ts';

export const cursorSchema = type('string <= 256');

const outcomeSchema = type({ status: '"applied"', 'notice?': type.enumerated(...OP_NOTICES) }).or({
  status: '"refused"',
  reason: type.enumerated(...REFUSAL_REASONS),
});

export const opResultSchema = type({
  opId: uuidSchema,
  /** The op's time after the server's clock correction. */
  at: timestampSchema,
  seq: countSchema,
  outcome: outcomeSchema,
});
export type OpResult = typeof opResultSchema.infer;

export const syncRequestSchema = type({
  /** Opaque. Null pulls the whole world. */
  cursor: cursorSchema.or('null'),
  ops: opEnvelopeSchema.array().atMostLength(WIRE_LIMITS.opsPerExchange),
  /** The present time by the clock that stamped `ops`, its server offset included. */
  'deviceTime?': timestampSchema,
  /** The last `worldClock` that the device received. No op is shifted back past it. */
  'pulledClock?': timestampSchema,
});
export type SyncRequest = typeof syncRequestSchema.infer;

export const syncResponseSchema = type({
  /** For the first ops of the request, at least one, in order. The others must be sent again. */
  results: opResultSchema.array(),
  rows: {
    ...createSnapshotTableSchemas(Number.MAX_SAFE_INTEGER),
    counterEntries: rowSchemas.counterEntries.array(),
    fieldEdits: rowSchemas.fieldEdits.array(),
  },
  cursor: cursorSchema,
  hasMore: 'boolean',
  worldClock: timestampSchema,
  serverTime: timestampSchema,
});
export type SyncResponse = typeof syncResponseSchema.infer;

const snapshotRowsSchema = type(createSnapshotTableSchemas(WIRE_LIMITS.rowsPerSnapshotChunk))
  .partial()
  .onUndeclaredKey('delete');
export type SnapshotRows = typeof snapshotRowsSchema.infer;

export const snapshotChunkSchema = type({
  /** The same for every chunk of one snapshot, and on every retry. */
  uploadId: uuidSchema,
  chunkIndex: countSchema.lessThan(WIRE_LIMITS.chunksPerSnapshot),
  chunkCount: countSchema.atLeast(1).atMost(WIRE_LIMITS.chunksPerSnapshot),
  rows: snapshotRowsSchema,
});
export type SnapshotChunk = typeof snapshotChunkSchema.infer;

export const snapshotProgressSchema = type({
  /** The first chunk that the server lacks. Null: the world is shared. */
  nextChunkIndex: countSchema.or('null'),
});
export type SnapshotProgress = typeof snapshotProgressSchema.infer;

export const LIVE_PATH = '/live';
/** The WebSocket close code for a missing, forged, revoked or expired access token. */
export const LIVE_UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The only message that a device sends. A token in the URL would end up in proxy logs. */
export const liveAuthenticationSchema = type({ accessToken: 'string' });

/** `ready` follows authentication, and any gap in which notifications may have been lost. */
export const liveMessageSchema = type({ type: '"ready" | "heartbeat"' }).or({
  type: '"changed"',
  worldId: uuidSchema,
  /** A device that holds this cursor already has the change. */
  cursor: cursorSchema,
});
export type LiveMessage = typeof liveMessageSchema.infer;
