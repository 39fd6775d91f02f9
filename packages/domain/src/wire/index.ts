// This entry builds arktype schemas. The app imports its values lazily, after start-up.
export type {
  Account,
  AppleCredential,
  BrowserSignIn,
  Invite,
  Session,
} from './account-schemas.ts';
export { countOpEntries, splitSnapshot, takeOpBatch } from './batches.ts';
export * from './endpoints.ts';
export * from './errors.ts';
export * from './invite-code.ts';
export * from './limits.ts';
export * from './protocol.ts';
export {
  LIVE_PATH,
  LIVE_UNAUTHENTICATED_CLOSE_CODE,
  liveAuthenticationSchema,
  liveMessageSchema,
} from './sync-schemas.ts';
export type {
  LiveMessage,
  OpResult,
  SnapshotChunk,
  SnapshotProgress,
  SnapshotRows,
  SyncRequest,
  SyncResponse,
} from './sync-schemas.ts';
