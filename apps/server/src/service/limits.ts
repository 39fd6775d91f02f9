import { ACCOUNT_LIMITS } from '@village-planner/domain/wire';

export const SERVICE_LIMITS = {
  ...ACCOUNT_LIMITS,
  /** The rows that one batch of ops may load by item, op or time. */
  loadedRows: 75_000,
};

export type ServiceLimits = Record<keyof typeof SERVICE_LIMITS, number>;
