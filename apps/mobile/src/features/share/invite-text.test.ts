import { expect, test } from 'vitest';
import { extractInviteCode, formatInviteCode } from './invite-text.ts';

test.each([
  '7K0MQ2XD',
  ' 7kom q2xd ',
  formatInviteCode('7K0MQ2XD'),
  'https://planner.example/join/7K0MQ2XD',
  'https://planner.example/join/7K0MQ2XD?source=chat',
  'villageplanner://join/7K0MQ2XD',
  'Join “Survival” in Village Planner with the code 7K0M-Q2XD https://planner.example/join/7K0MQ2XD.',
])('extractInviteCode reads %j', (input) => {
  expect(extractInviteCode(input)).toBe('7K0MQ2XD');
});

test.each(['', '7K0MQ2X', '7K0MQ2XD9', 'https://planner.example/join/'])(
  'extractInviteCode finds no code in %j',
  (input) => {
    expect(extractInviteCode(input)).toBeNull();
  },
);
