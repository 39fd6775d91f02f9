export const REFUSAL_REASONS = [
  /** The op's kind is unknown, or its arguments are not valid. */
  'INVALID',
  /** The actor's role does not allow the op. */
  'FORBIDDEN',
  /** The world or the list is deleted, or the row does not exist. */
  'GONE',
  'LIST_LIMIT',
  'LINE_LIMIT',
  'AMOUNT_LIMIT',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export type OpOutcome =
  /** `LINE_REMOVED`: the amount is kept on a removed line, and returns if the removal is undone. */
  { status: 'applied'; notice?: 'LINE_REMOVED' } | { status: 'refused'; reason: RefusalReason };

export class OpRefusedError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Op refused with reason ${reason}.`);
    this.name = 'OpRefusedError';
    this.reason = reason;
  }
}
