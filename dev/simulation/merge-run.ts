import assert from 'node:assert/strict';
import {
  applyOps,
  getMemberRowId,
  type Member,
  type Op,
  type OpInput,
  type SequencedOp,
} from '@village-planner/domain';
import { MemoryRows } from './memory-rows.ts';
import { checkOutcome, checkRows } from './model-checks.ts';
import { WorldModel } from './model/world-model.ts';
import { CREATE_WORLD_OP, createRandomEdit } from './random-edits.ts';
import { Random } from './random.ts';

const MEMBER_COUNT = 3;
const EDIT_COUNT = 120;

interface Replica {
  actorId: string;
  rows: MemoryRows;
  outbox: SequencedOp[];
  undoStack: Op[][];
}

/**
 * The reducer against the model, with no store, engine or network: members edit outdated copies of a
 * world and merge them. It tries many more concurrent edits a second than a run with devices.
 */
export class MergeRun {
  private readonly random: Random;
  private readonly worldId: string;
  private readonly replicas: Replica[];
  private readonly serverRows = new MemoryRows();
  private readonly model = new WorldModel();
  private readonly opIds: string[] = [];
  private time = 1;
  private seq = 0;

  constructor(seed: number) {
    this.random = new Random(seed);
    this.worldId = this.random.createId();
    this.replicas = Array.from({ length: MEMBER_COUNT }, () => ({
      actorId: this.random.createId(),
      rows: new MemoryRows(),
      outbox: [],
      undoStack: [],
    }));
  }

  async runEdits(): Promise<void> {
    const { random, replicas } = this;
    this.serverRows.saveRows({
      members: replicas.map(({ actorId }) => this.createMember(actorId)),
    });
    const founder = random.pickItem(replicas);
    await this.dispatchOps(founder, [CREATE_WORLD_OP]);
    for (const replica of [founder, ...replicas]) await this.syncReplica(replica);

    const syncRate = random.pickItem([0.1, 0.3, 0.6]);
    for (let index = 0; index < EDIT_COUNT; index++) {
      this.time += random.getInteger(0, 2);
      // The first edits make the lists that every member then works on.
      const isSetup = index < 4;
      await this.makeRandomEdit(isSetup ? founder : random.pickItem(replicas));
      if (isSetup) for (const replica of [founder, ...replicas]) await this.syncReplica(replica);
      else if (random.getBoolean(syncRate)) await this.syncReplica(random.pickItem(replicas));
    }
    for (const replica of replicas) await this.syncReplica(replica);
    checkRows(this.model, this.serverRows.getRows(), this.opIds);
  }

  private createMember(userId: string): Member {
    const { worldId } = this;
    const id = getMemberRowId(worldId, userId);
    return {
      id,
      worldId,
      userId,
      displayName: '',
      role: 'collaborator',
      joinedAt: 0,
      leftAt: null,
    };
  }

  private async makeRandomEdit(replica: Replica): Promise<void> {
    const { actorId: selfId, rows, undoStack } = replica;
    const edit = createRandomEdit({ random: this.random, rows: rows.getRows(), selfId, undoStack });
    const ops = await this.dispatchOps(replica, edit.inputs);
    if (ops.length > 0 && edit.kind !== 'undo') undoStack.push(ops);
  }

  /** Resolves with no ops if the replica refuses any. */
  private async dispatchOps({ actorId, rows, outbox }: Replica, inputs: OpInput[]): Promise<Op[]> {
    const ops = inputs.map((input) => {
      return { ...input, id: this.random.createId(), at: this.time, actorId, seq: ++this.seq };
    });
    const { outcomes, changedRows } = await applyOps(rows, this.worldId, ops);
    if (outcomes.some(({ status }) => status === 'refused')) return [];
    rows.saveRows(changedRows);
    outbox.push(...ops);
    return ops;
  }

  private async syncReplica(replica: Replica): Promise<void> {
    const ops = replica.outbox.splice(0).map((op) => ({ ...op, seq: ++this.seq }));
    const { outcomes, changedRows } = await applyOps(this.serverRows, this.worldId, ops);
    this.serverRows.saveRows(changedRows);
    // Every member has the owner's rights in a world whose `ownerId` is null.
    const memberIds = this.replicas.map(({ actorId }) => actorId);
    for (const [index, op] of ops.entries()) {
      const outcome = outcomes[index];
      assert(outcome, `Op ${op.id} has no outcome.`);
      checkOutcome(this.model, op, outcome, { ownerId: op.actorId, memberIds });
      this.opIds.push(op.id);
    }
    replica.rows = new MemoryRows();
    replica.rows.saveRows(this.serverRows.getRows());
  }
}
