// Converts what version 1 of the stored formats holds. Devices, the server and backups share it.
export { upgradeOps, type QueueContext } from './ops.ts';
export type * from './version-1.ts';
export { upgradeWorld, type WorldUpgrade } from './world.ts';
