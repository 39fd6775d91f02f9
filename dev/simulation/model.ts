import type { Op, OpInput } from '@village-planner/domain';

// The merge rules, written a second time with no code from the reducer. The model stores no
// amounts: it keeps every effect, and sorts and folds them whenever a value is needed.

interface Stamp {
  opId: string;
  actorId: string;
  at: number;
}

interface Amounts {
  target: number;
  have: number;
  removed: boolean;
}

interface Effect extends Stamp {
  key: string;
  apply: (amounts: Amounts) => Amounts;
}

type Fields = Record<string, unknown>;
type ModelOutcome = 'applied' | 'GONE' | 'FORBIDDEN' | 'INVALID';
type OpsOf<Prefix extends string> = Extract<OpInput, { kind: `${Prefix}.${string}` }>;

/** Entities by a key such as `line <listId> <itemId>`. */
export type WorldDescription = Record<string, Fields>;

export class WorldModel {
  completionCount = 0;
  private effects: Effect[] = [];
  private writes: (Stamp & { key: string; fields: Fields })[] = [];
  private readonly undoneOpIds = new Set<string>();

  /** Ops must be applied in the order in which the server received them. */
  applyOp(op: Op, actorId: string, isOwner: boolean): ModelOutcome {
    const stamp = { opId: op.id, actorId, at: op.at };
    if (this.getFields('world').deleted) return 'GONE';
    switch (op.kind) {
      case 'world.create':
        return this.createEntity('world', stamp, { ...op.args, preferStonecutter: false });
      case 'world.update':
        if ('name' in op.args && !isOwner) return 'FORBIDDEN';
        return this.writeFields('world', stamp, op.args);
      case 'world.delete':
        return isOwner ? this.writeFields('world', stamp, { deleted: true }) : 'FORBIDDEN';
      case 'plan.choose':
        return this.writeFields(`choice ${op.args.subject}`, stamp, { choice: op.args.choice });
      case 'list.create': {
        const { listId, ...fields } = op.args;
        return this.createEntity(`list ${listId}`, stamp, fields);
      }
      case 'undo':
        return this.undoOp(op.args.opId, actorId);
      default:
        return this.isListLive(op.args.listId) ? this.applyListOp(op, stamp) : 'GONE';
    }
  }

  /** A first share keeps only the results: earlier ops lose to all later ones, and cannot be undone. */
  forgetHistory(): void {
    const resetStamps = <Item extends Stamp>(items: Item[]) =>
      sortByTime(items).map((item) => ({ ...item, opId: '', at: 0 }));
    this.effects = resetStamps(
      this.effects.map((effect) =>
        this.undoneOpIds.has(effect.opId) ? { ...effect, apply: (amounts) => amounts } : effect,
      ),
    );
    this.writes = resetStamps(this.writes);
  }

  removeLastMember(): void {
    this.writeFields('world', { opId: '', actorId: '', at: 0 }, { deleted: true });
  }

  describeWorld(): WorldDescription {
    const description: WorldDescription = {};
    for (const { key } of this.writes) description[key] ??= this.getFields(key);
    for (const key of new Set(this.effects.map((effect) => effect.key))) {
      const amounts = this.getAmounts(key);
      description[key] = key.startsWith('stock')
        ? { have: amounts.have }
        : { ...this.getFields(key), ...amounts };
    }
    return description;
  }

  private applyListOp(
    op: OpsOf<'line' | 'task' | 'stock'> | OpInput<'list.update' | 'list.delete'>,
    stamp: Stamp,
  ): ModelOutcome {
    switch (op.kind) {
      case 'list.update':
        return this.writeFields(`list ${op.args.listId}`, stamp, { name: op.args.name });
      case 'list.delete':
        return this.writeFields(`list ${op.args.listId}`, stamp, { deleted: true });
      case 'task.create': {
        const fields = { title: op.args.title, done: false, removed: false, ...NO_ANNOTATIONS };
        return this.createEntity(`task ${op.args.taskId}`, stamp, fields);
      }
      case 'task.update': {
        const { taskId, title, done, removed } = op.args;
        if (!this.hasEntity(`task ${taskId}`)) return 'GONE';
        const fields = { title, done, removed, ...getAnnotations(op.args, stamp) };
        return this.writeFields(`task ${taskId}`, stamp, fields);
      }
      case 'stock.collect':
      case 'stock.setHave':
        return this.logAmount(`stock ${op.args.listId} ${op.args.itemId}`, op.args, stamp);
      default:
        return this.applyLineOp(op, stamp);
    }
  }

  private applyLineOp({ kind, args }: OpsOf<'line'>, stamp: Stamp): ModelOutcome {
    const key = `line ${args.listId} ${args.itemId}`;
    if (kind === 'line.add') return this.addToTarget(key, args.amount, stamp);
    if (kind === 'line.put') {
      this.prepareLine(key, stamp);
      return this.addEffect(key, stamp, ({ have, removed }) => ({
        target: args.target,
        have: removed ? (args.initialHave ?? 0) : have,
        removed: false,
      }));
    }
    if (!this.hasEntity(key)) return 'GONE';
    switch (kind) {
      case 'line.collect':
      case 'line.setHave':
        return this.logAmount(key, args, stamp);
      case 'line.setTarget':
        return this.addEffect(key, stamp, (amounts) => ({ ...amounts, target: args.target }));
      case 'line.remove':
        return this.addEffect(key, stamp, (amounts) => ({ ...amounts, removed: true }));
      case 'line.update':
        return this.writeFields(key, stamp, getAnnotations(args, stamp));
      case 'line.replace': {
        const { target, removed } = this.getAmounts(key);
        if (removed) return 'GONE';
        this.applyLineOp({ kind: 'line.remove', args }, stamp);
        return this.addToTarget(`line ${args.listId} ${args.newItemId}`, target, stamp);
      }
    }
  }

  private addToTarget(key: string, amount: number, stamp: Stamp): ModelOutcome {
    this.prepareLine(key, stamp);
    return this.addEffect(key, stamp, ({ target, have, removed }) =>
      removed
        ? { target: amount, have: 0, removed: false }
        : { target: target + amount, have, removed },
    );
  }

  private prepareLine(key: string, stamp: Stamp): void {
    if (!this.hasEntity(key)) this.createEntity(key, stamp, NO_ANNOTATIONS);
    else if (this.getAmounts(key).removed) this.writeFields(key, stamp, NO_ANNOTATIONS);
  }

  private logAmount(key: string, args: OpsOf<'stock'>['args'], stamp: Stamp): ModelOutcome {
    if (!('have' in args) && args.amount === 0) return 'applied';
    for (const { itemId, delta } of args.stockChanges ?? []) {
      this.addEffect(`stock ${args.listId} ${itemId}`, stamp, (amounts) => ({
        ...amounts,
        have: Math.max(0, amounts.have + delta),
      }));
    }
    return this.addEffect(key, stamp, (amounts) => ({
      ...amounts,
      have: 'have' in args ? args.have : amounts.have + args.amount,
    }));
  }

  private undoOp(opId: string, actorId: string): ModelOutcome {
    const effect = this.effects.find((candidate) => candidate.opId === opId);
    if (!effect) return 'GONE';
    if (effect.actorId !== actorId) return 'FORBIDDEN';
    const [, listId = ''] = effect.key.split(' ');
    if (!this.undoneOpIds.has(opId) && !this.isListLive(listId)) return 'GONE';
    this.undoneOpIds.add(opId);
    return 'applied';
  }

  private addEffect(key: string, stamp: Stamp, apply: Effect['apply']): ModelOutcome {
    const before = this.getAmounts(key);
    this.effects.push({ ...stamp, key, apply });
    const after = this.getAmounts(key);
    const wasOpen = !before.removed && before.have < before.target;
    if (wasOpen && !after.removed && after.have >= after.target) this.completionCount += 1;
    return 'applied';
  }

  private getAmounts(key: string): Amounts {
    const effects = this.effects.filter(
      (effect) => effect.key === key && !this.undoneOpIds.has(effect.opId),
    );
    const initialAmounts = { target: 0, have: 0, removed: true };
    return sortByTime(effects).reduce((amounts, { apply }) => apply(amounts), initialAmounts);
  }

  /** Initial values lose to every update, whatever its time. */
  private createEntity(key: string, stamp: Stamp, fields: Fields): ModelOutcome {
    return this.writeFields(key, { ...stamp, at: 0 }, fields);
  }

  private writeFields(key: string, stamp: Stamp, fields: Fields): ModelOutcome {
    this.writes.push({ ...stamp, key, fields });
    return 'applied';
  }

  private getFields(key: string): Fields {
    const writes = sortByTime(this.writes.filter((write) => write.key === key));
    const entries = writes.flatMap(({ fields }) => Object.entries(fields));
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
  }

  private hasEntity(key: string): boolean {
    return this.writes.some((write) => write.key === key);
  }

  private isListLive(listId: string): boolean {
    return this.hasEntity(`list ${listId}`) && !this.getFields(`list ${listId}`).deleted;
  }
}

const NO_ANNOTATIONS = { note: '', claimedBy: null };

function getAnnotations({ note, claimed }: { note?: string; claimed?: boolean }, stamp: Stamp) {
  return claimed === undefined ? { note } : { note, claimedBy: claimed ? stamp.actorId : null };
}

/** The sort is stable, so items with equal times stay in the server's order. */
function sortByTime<Item extends Stamp>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.at - right.at);
}
