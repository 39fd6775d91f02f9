import type { OpInput } from '@village-planner/domain';
import { drawEditSubjects, type EditContext } from './edit-subjects.ts';
import { EDITS } from './edits.ts';

type EditKind = keyof typeof EDITS;

const EDIT_WEIGHTS: Record<EditKind, number> = {
  settings: 1,
  game: 2,
  choice: 1,
  'create-list': 1,
  'edit-list': 1,
  archive: 2,
  'delete-list': 1,
  request: 6,
  update: 2,
  target: 2,
  note: 3,
  remove: 4,
  replace: 3,
  move: 3,
  collect: 8,
  recount: 6,
  haul: 3,
  craft: 3,
  take: 6,
  storage: 8,
  'create-task': 2,
  'edit-task': 3,
  tick: 5,
  assign: 4,
  release: 2,
  restore: 5,
  undo: 9,
};

export const CREATE_WORLD_OP: OpInput = {
  kind: 'world.create',
  args: {
    name: 'Survival',
    icon: 'minecraft:grass_block',
    theme: 'plains',
    enabledPacks: ['minecraft'],
    gameVersion: '1.21.1',
  },
};

/** Returns an edit of what the device shows. It has no ops if nothing there fits its kind. */
export function createRandomEdit(context: EditContext): { kind: EditKind; inputs: OpInput[] } {
  const subjects = drawEditSubjects(context);
  const kind = subjects.otherList ? context.random.pickWeightedKey(EDIT_WEIGHTS) : 'create-list';
  return { kind, inputs: [EDITS[kind](subjects) ?? []].flat() };
}
