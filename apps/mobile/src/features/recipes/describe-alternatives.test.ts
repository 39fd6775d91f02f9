import { expect, it } from 'vitest';
import { i18n, initializeI18n } from '../../i18n/instance.ts';
import { describeAlternatives } from './describe-alternatives.ts';

it.each([
  ['#minecraft:planks', 11, 'or 10 other planks'],
  ['#c:ores/gold', 3, 'or 2 other ores'],
  ['#c:ores/tin', 2, 'or 1 alternative'],
  ['#create:seats', 16, 'or 15 alternatives'],
  ['#minecraft:planks|minecraft:bamboo', 12, 'or 11 alternatives'],
])('describes %s with %i members as "%s"', (key, memberCount, expected) => {
  initializeI18n('en');
  const ingredient = { key, members: Array(memberCount).fill('minecraft:stone') };
  expect(describeAlternatives(ingredient, i18n.getFixedT('en', 'itemDetail'))).toBe(expected);
});
