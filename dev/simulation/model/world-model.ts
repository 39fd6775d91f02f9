import type { Op, OpInput, OpKind } from '@village-planner/domain';
import { AMOUNT_RULES } from './amount-rules.ts';
import {
  RefusalError,
  type Context,
  type Membership,
  type OpRecord,
  type Rules,
} from './context.ts';
import { describeJournal, type WorldDescription } from './describe-model.ts';
import { FIELD_RULES } from './field-rules.ts';
import { JOB_RULES } from './job-rules.ts';
import { Journal } from './journal.ts';
import { LINE_RULES } from './line-rules.ts';
import { RESTORE_RULES } from './restore-rules.ts';
import { UNDO_RULES } from './undo-rules.ts';

const RULES: Rules = {
  ...FIELD_RULES,
  ...LINE_RULES,
  ...AMOUNT_RULES,
  ...JOB_RULES,
  ...RESTORE_RULES,
  ...UNDO_RULES,
};

function runRule<Kind extends OpKind>(context: Context, op: OpInput<Kind>) {
  return RULES[op.kind](context, op.args);
}

/** The merge rules, written a second time. This directory imports only types from the domain. */
export class WorldModel {
  private readonly journal = new Journal();
  private readonly recordsByOpId = new Map<string, OpRecord>();

  /** Takes ops in their order of arrival. Returns the refusal reason, the notice or `applied`. */
  applyOp(op: Op & { actorId: string }, membership: Membership): string {
    const { journal, recordsByOpId } = this;
    const { id: opId, actorId, at } = op;
    if (journal.getFields('world').deleted) return 'GONE';
    const record = { actorId, hasHistory: true, isUndone: false };
    try {
      const notice = runRule(
        { ...membership, journal, recordsByOpId, record, opId, actorId, at },
        op,
      );
      recordsByOpId.set(opId, record);
      return notice ?? 'applied';
    } catch (error) {
      if (error instanceof RefusalError) return error.message;
      throw error;
    }
  }

  /** A first share keeps only the results: earlier ops lose to all later ones, and cannot be undone. */
  forgetHistory(): void {
    this.journal.resetTimes();
    for (const record of this.recordsByOpId.values()) record.hasHistory = false;
  }

  removeLastMember(): void {
    this.journal.writeFields({ opId: '', actorId: '', at: 0 }, 'world', { deleted: true });
  }

  describeWorld(eventTimes: ReadonlyMap<string, number>): WorldDescription {
    const description = describeJournal(this.journal, eventTimes);
    for (const [opId, { restore, isUndone, restoredBy }] of this.recordsByOpId) {
      if (restore && !isUndone && restoredBy?.isUndone !== false) {
        description[`restorable ${opId}`] = true;
      }
    }
    return description;
  }
}
