import type { JobSubject } from '@village-planner/domain';
import { refuseUnless, requireInList, type Context, type Rules } from './context.ts';
import type { Fields } from './journal.ts';

/** The key of the job's line or task. A raw material has the key of a line in no list. */
export function getSubjectKey({ listId, itemId, taskId }: JobSubject): string {
  return taskId === null ? `line ${listId} ${itemId}` : `task ${listId} ${taskId}`;
}

function assignJob(context: Context, jobKey: string, fields: Fields): void {
  context.journal.createEntity(jobKey, {});
  context.journal.writeFields(context, jobKey, { ...fields, released: false });
}

export function releaseJobs(context: Context, subjectKey: string, memberId = ''): void {
  for (const jobKey of context.journal.listKeys(`job ${subjectKey} ${memberId}`)) {
    context.journal.writeFields(context, jobKey, { released: true });
  }
}

export function copyJobs(context: Context, oldSubjectKey: string, newSubjectKey: string): void {
  const { journal } = context;
  const isOpen = (jobKey: string) => journal.getFields(jobKey).released === false;
  for (const oldKey of journal.listKeys(`job ${oldSubjectKey} `).filter(isOpen)) {
    const newKey = oldKey.replace(oldSubjectKey, newSubjectKey);
    if (!isOpen(newKey)) assignJob(context, newKey, journal.getFields(oldKey));
  }
}

export const JOB_RULES = {
  'job.assign'(context, args) {
    const { listId, memberId, amount } = args;
    const subjectKey = getSubjectKey(args);
    if (listId !== null) requireInList(context, listId, subjectKey);
    refuseUnless(context.memberIds.includes(memberId), 'NOT_A_MEMBER');
    assignJob(context, `job ${subjectKey} ${memberId}`, { amount, assignedBy: context.actorId });
  },
  'job.release': (context, args) => releaseJobs(context, getSubjectKey(args), args.memberId),
} satisfies Partial<Rules>;
