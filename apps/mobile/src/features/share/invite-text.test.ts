import { expect, test } from 'vitest';
import {
  extractInvitationDetails,
  extractInviteCode,
  formatInviteCode,
  formatInviteFragment,
  parseInviteFragment,
} from './invite-text.ts';

test.each([
  '7K0MQ2XD',
  ' 7kom q2xd ',
  formatInviteCode('7K0MQ2XD'),
  'https://planner.example/join/7K0MQ2XD',
  'https://planner.example/join/7K0MQ2XD?source=chat',
  'villageplanner://join/7K0MQ2XD',
  'Join “Survival” in Village Planner with the code 7K0M-Q2XD https://planner.example/join/7K0MQ2XD.',
  'Join “Base-Camp” in Village Planner with the code 7K0M-Q2XD',
  'Únete a «SURVIVAL» en Village Planner con el código 7K0M-Q2XD',
  'Base-Camp” in Village Planner with the code 7k0m–q2xd',
  'code 7K0M-Q2XD\nhttps://mine-base.example/join/7K0',
  'the code is 7K0MQ2XD, see you there',
  '7K0MQ2XD#world=Base-Camp&from=Sam',
  'https://planner.example/join/7K0MQ2XD#world=Base-Camp&from=Sam',
])('extractInviteCode reads %j', (input) => {
  expect(extractInviteCode(input)).toBe('7K0MQ2XD');
});

test.each([
  '',
  '7K0MQ2X',
  '7K0MQ2XD9',
  'https://planner.example/join/',
  'Join “Base-Camp” in Village',
])('extractInviteCode finds no code in %j', (input) => {
  expect(extractInviteCode(input)).toBeNull();
});

test.each(['Cherry Village', '100% <b>&from=#?/+', 'Añil 🌸'])(
  'a link carries the name %j',
  (name) => {
    const details = { worldName: name, senderName: name };
    const link = `https://planner.example/join/7K0MQ2XD#${formatInviteFragment(details)}`;
    expect(extractInvitationDetails(`See ${link} tonight`)).toEqual(details);
  },
);

test.each(['', 'from=Sam', `world=${'a'.repeat(41)}`])(
  'the fragment %j names no world',
  (fragment) => {
    expect(parseInviteFragment(fragment)).toBeNull();
  },
);
