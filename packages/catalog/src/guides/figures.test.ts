import { expect, test } from 'vitest';
import { FIGURE_GUIDE_IDS, getGuideFigures } from './figures.ts';
import { findGuide } from './topics.ts';

function findValue(id, label) {
  return getGuideFigures({ id }).find(({ en }) => en === label).value;
}

test('has figures only for existing guides', () => {
  expect(FIGURE_GUIDE_IDS.filter((guideId) => !findGuide(guideId))).toEqual([]);
});

test('gives the highest boiler level the sum of its levels', () => {
  expect(findValue('steam-engine', 'The highest level gives')).toBe(
    findValue('steam-engine', 'Highest level') * findValue('steam-engine', 'Each level gives'),
  );
});

test("supplies a boiler level's water at the stated pump speed", () => {
  expect(
    findValue('steam-engine', 'Pump speed per level') * findValue('pump', 'Flow per RPM'),
  ).toBe(findValue('steam-engine', 'Water per level'));
});
