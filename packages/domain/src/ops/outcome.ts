export const REFUSAL_REASONS = [
  /** The op's arguments are not valid. */
  'INVALID',
  /** The actor's role does not allow the op. */
  'FORBIDDEN',
  /** The world or the list is deleted, or the row does not exist. */
  'GONE',
  /** A job names a player who is not a member. */
  'NOT_A_MEMBER',
  'LIST_LIMIT',
  'LINE_LIMIT',
  'AMOUNT_LIMIT',
  'STORAGE_LIMIT',
  'CHOICE_LIMIT',
  'JOB_LIMIT',
  /** More history follows the op than the server replays for one request. */
  'HISTORY_LIMIT',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** What the author of an applied op must be told, because it met another member's change. */
export const OP_NOTICES = [
  /** The change is kept on a removed line, and returns if the line is restored. */
  'LINE_REMOVED',
  /** The amount is kept in a deleted list, and returns if the list is restored. */
  'LIST_DELETED',
  /** The removed line keeps amounts that the remover had not seen. */
  'UNSEEN_AMOUNTS',
  /** Fewer items were spare than Take asked for. */
  'SPARE_SHORT',
  /** No game version fits both the op and the world's packs, so part of the op had no effect. */
  'GAME_CONFLICT',
  /** The undo had no effect, because other ops depend on the op that it names. */
  'UNDO_CONFLICT',
] as const;
export type OpNotice = (typeof OP_NOTICES)[number];

export type OpOutcome =
  { status: 'applied'; notice?: OpNotice } | { status: 'refused'; reason: RefusalReason };

export class OpRefusedError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Op refused with reason ${reason}.`);
    this.name = 'OpRefusedError';
    this.reason = reason;
  }
}
