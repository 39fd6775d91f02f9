import { expect, it } from 'vitest';
import { createJobMatcher, UNCLAIMED_FILTER } from './job-filter.ts';
import { createAssignOps } from './job-ops.ts';
import { getJobShare, getUnclaimedAmount } from './job-shares.ts';
import { getMaterialSubject } from './job-subjects.ts';

const SAND = getMaterialSubject('minecraft:sand');
const PARTIAL_JOB = { ...SAND, memberId: 'first', amount: 128, remainingAmount: 100 };
const WHOLE_JOB = { ...SAND, memberId: 'second', amount: null };

it('leaves unclaimed what the partial jobs do not cover', () => {
  expect(getUnclaimedAmount([PARTIAL_JOB], 1000)).toBe(900);
});

it('gives a whole job what the partial jobs leave', () => {
  const jobs = [PARTIAL_JOB, WHOLE_JOB];
  expect([getJobShare(WHOLE_JOB, jobs, 1000), getUnclaimedAmount(jobs, 1000)]).toEqual([900, 0]);
});

it('never asks a member for more than is needed', () => {
  expect(getJobShare(PARTIAL_JOB, [PARTIAL_JOB], 30)).toBe(30);
});

it.each([
  ['first', 1000, true],
  ['second', 1000, false],
  [UNCLAIMED_FILTER, 1000, true],
  [UNCLAIMED_FILTER, 100, false],
])('the filter %s on a partly claimed row that needs %i gives %s', (filter, needed, expected) => {
  expect(createJobMatcher([PARTIAL_JOB], filter)(SAND, needed)).toBe(expected);
});

it('takes over only whole jobs with a whole job', () => {
  const ops = createAssignOps([SAND], [PARTIAL_JOB, WHOLE_JOB], {
    memberId: 'third',
    amount: null,
  });
  expect(ops.map(({ kind, args }) => [kind, args.memberId])).toEqual([
    ['job.release', 'second'],
    ['job.assign', 'third'],
  ]);
});
