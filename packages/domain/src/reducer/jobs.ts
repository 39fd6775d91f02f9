import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import {
  createJobId,
  getJobSubjectId,
  getMemberRowId,
  isSelf,
  type JobSubject,
} from '../rows/ids.ts';
import type { Job, MaterialLine } from '../rows/schemas.ts';
import { requireList, requireRow, type OpContext } from './context.ts';
import { recordEvent } from './events.ts';
import { editFields } from './field-edits.ts';
import { insertBoundedRow } from './row-counts.ts';

type Assignment = Pick<Job, 'memberId' | 'amount' | 'assignedBy' | 'assignedAt'>;

function listJobs({ rows, actorId }: OpContext, subjectId: string, memberId?: string): Job[] {
  const jobs = rows.findRows('jobs', 'subjectId', subjectId);
  if (memberId === undefined) return jobs;
  return jobs.filter((job) =>
    memberId === actorId ? isSelf(job.memberId, actorId) : job.memberId === memberId,
  );
}

function saveAssignment(context: OpContext, subject: JobSubject, assignment: Assignment): void {
  const { rows } = context;
  const { memberId, amount, assignedBy, assignedAt } = assignment;
  const subjectId = getJobSubjectId(rows.worldId, subject);
  const job =
    listJobs(context, subjectId, memberId)[0] ??
    insertBoundedRow(rows, 'jobs', {
      id: createJobId(subjectId, memberId),
      worldId: rows.worldId,
      listId: subject.listId,
      itemId: subject.itemId,
      taskId: subject.taskId,
      subjectId,
      memberId,
      amount,
      assignedBy,
      assignedAt,
      released: true,
      fieldTimes: {},
    });
  editFields(context, 'jobs', job.id, { amount, assignedBy, assignedAt, released: false });
}

export function assignJob(context: OpContext, args: OpArgs<'job.assign'>): void {
  const { rows, actorId, at } = context;
  const { listId, itemId, taskId, memberId, amount } = args;
  if (listId !== null) {
    requireList(context, listId);
    const table = taskId === null ? 'materialLines' : 'taskLines';
    const line = requireRow(rows, table, getJobSubjectId(rows.worldId, args));
    if (line.listId !== listId) throw new OpRefusedError('GONE');
  }
  saveAssignment(context, args, { memberId, amount, assignedBy: actorId, assignedAt: at });
  if (memberId === actorId) return;

  const member = rows.getRow('members', getMemberRowId(rows.worldId, memberId));
  if (member?.leftAt !== null) throw new OpRefusedError('NOT_A_MEMBER');
  recordEvent(context, {
    type: 'jobAsked',
    listId,
    itemId,
    taskId,
    taskTitle: taskId === null ? null : requireRow(rows, 'taskLines', taskId).title,
    amount: amount ?? 0,
    details: { assigneeId: memberId },
  });
}

export function releaseJobsOfSubject(
  context: OpContext,
  subjectId: string,
  memberId?: string,
): void {
  for (const job of listJobs(context, subjectId, memberId)) {
    editFields(context, 'jobs', job.id, { released: true });
  }
}

export function releaseJobs(context: OpContext, args: OpArgs<'job.release'>): void {
  releaseJobsOfSubject(context, getJobSubjectId(context.rows.worldId, args), args.memberId);
}

/** The jobs of `oldLine` stay as they are: they are not shown while their line is removed. */
export function copyJobs(context: OpContext, oldLine: MaterialLine, newLine: MaterialLine): void {
  const subject = { listId: newLine.listId, itemId: newLine.itemId, taskId: null };
  for (const job of listJobs(context, oldLine.id)) {
    const [existingJob] = listJobs(context, newLine.id, job.memberId);
    if (!job.released && existingJob?.released !== false) saveAssignment(context, subject, job);
  }
}
