import type { ListKind } from '@village-planner/domain';

/** In the order of World Home's sections. */
export const LIST_KINDS: readonly ListKind[] = ['materials', 'tasks', 'project'];
