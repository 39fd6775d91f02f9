import { randomUUID } from 'node:crypto';
import { QUARTZ } from '../sample-world.ts';

export function createOpsForEveryTable(listId, memberId) {
  const line = { listId, itemId: QUARTZ };
  const task = { listId, taskId: randomUUID() };
  return [
    { kind: 'list.update', args: { listId, name: 'Ayuntamiento', order: 3 } },
    { kind: 'line.add', args: { ...line, amount: 72 } },
    { kind: 'line.update', args: { ...line, note: 'Cañón 🧱' } },
    { kind: 'storage.setHave', args: { itemId: QUARTZ, have: 8 } },
    { kind: 'task.create', args: { ...task, title: 'Dig the moat' } },
    { kind: 'job.assign', args: { ...task, itemId: null, memberId, amount: null } },
    { kind: 'plan.choose', args: { subject: 'tag planks', choice: 'minecraft:oak_planks' } },
  ];
}
