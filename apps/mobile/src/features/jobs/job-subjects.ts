import type { JobSubject, MaterialLine, TaskLine } from '@village-planner/domain';

/** Something that a member can claim or be asked for. */
export interface JobTarget {
  subject: JobSubject;
  name: string;
  /** What the subject still lacks. 1 for an open task. */
  neededAmount: number;
}

export function getLineSubject(line: MaterialLine | TaskLine): JobSubject {
  return 'done' in line
    ? { listId: line.listId, itemId: null, taskId: line.id }
    : { listId: line.listId, itemId: line.itemId, taskId: null };
}

/** A raw material of the whole village. */
export function getMaterialSubject(itemId: string): JobSubject {
  return { listId: null, itemId, taskId: null };
}

/** Identifies a subject within its world, without the hashing of `getJobSubjectId`. */
export function getSubjectKey({ listId, itemId, taskId }: JobSubject): string {
  return taskId ?? `${listId} ${itemId}`;
}
