import { randomUUID } from 'node:crypto';
import { QUARTZ } from '../sample-world.ts';

export function createOpsForEveryTable(listId) {
  const line = { listId, itemId: QUARTZ };
  const task = { listId, taskId: randomUUID() };
  return [
    { kind: 'list.update', args: { listId, name: 'Ayuntamiento', order: 3 } },
    { kind: 'line.add', args: { ...line, amount: 72 } },
    { kind: 'line.update', args: { ...line, claimed: true, note: 'Cañón 🧱' } },
    { kind: 'stock.setHave', args: { ...line, have: 8, mode: 'total' } },
    { kind: 'task.create', args: { ...task, title: 'Dig the moat' } },
    { kind: 'task.update', args: { ...task, claimed: true } },
    { kind: 'plan.choose', args: { subject: 'tag planks', choice: 'minecraft:oak_planks' } },
  ];
}
