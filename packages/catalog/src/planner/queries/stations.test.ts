import { describe, expect, test } from 'vitest';
import { createStationChoice, describeStep, listStations } from '../index.ts';
import { listLateStationIds } from '../test-support/plan-defects.ts';
import { findStepOf, moddedBook, planAmounts } from '../test-support/plans.ts';

const PRESS = 'create:mechanical_press';
const CHAMBER = 'mekanism:enrichment_chamber';
const WORKSHOP = {
  'create:mechanical_mixer': 1,
  'create:basin': 1,
  'create:encased_fan': 1,
  [PRESS]: 1,
};

function findStation(itemId, goals, options?) {
  return listStations(planAmounts(moddedBook, goals, options).plan).find(
    (station) => station.itemId === itemId,
  );
}

test.each([
  [WORKSHOP],
  [{ 'mekanism:crusher': 1, [CHAMBER]: 1, 'mekanism:metallurgic_infuser': 1 }],
  [{ 'ae2:drive': 1, 'ae2:charger': 1, 'ae2:inscriber': 1 }],
])('each station of %o is made before it is used', (goals) => {
  expect(listLateStationIds(planAmounts(moddedBook, goals).plan)).toEqual([]);
});

describe('a step with its inputs', () => {
  function describeSheets(goals, choices = []) {
    const { plan } = planAmounts(moddedBook, goals, { spare: { iron_ingot: 64 }, choices });
    return describeStep(plan, findStepOf(plan, 'create:iron_sheet'));
  }

  test('waits for a station that the list makes', () => {
    expect(describeSheets(WORKSHOP)).toMatchObject({ readyRunCount: 0, awaitedStationId: PRESS });
  });

  test('is ready when the world owns that station', () => {
    expect(describeSheets(WORKSHOP, [createStationChoice(PRESS, true)]).readyRunCount).toBe(9);
  });

  test('does not wait for a station that nobody has ticked', () => {
    expect(describeSheets({ 'create:iron_sheet': 3 }).readyRunCount).toBe(3);
  });
});

describe('a station', () => {
  const CRAFTER = 'create:mechanical_crafter';

  test('has the count that the recipe needs', () => {
    expect(findStation(CRAFTER, { 'create:crushing_wheel': 2 })).toMatchObject({
      count: 21,
      status: 'missing',
      missingCount: 21,
    });
  });

  test('is missing by what its line does not cover', () => {
    expect(findStation(CRAFTER, { 'create:crushing_wheel': 2, [CRAFTER]: 9 }).missingCount).toBe(
      12,
    );
  });

  test('is planned when a line covers it', () => {
    expect(findStation(PRESS, WORKSHOP).status).toBe('planned');
  });

  test('is owned when it is spare', () => {
    expect(findStation(PRESS, { 'create:iron_sheet': 1 }, { spare: { [PRESS]: 1 } }).status).toBe(
      'owned',
    );
  });
});

test("the Enrichment Chamber's own steel takes plain coal, and the rest is enriched", () => {
  const { plan } = planAmounts(moddedBook, { [CHAMBER]: 1, 'mekanism:ingot_steel': 64 });
  const coal = plan.materials.find(({ resourceId }) => resourceId === 'minecraft:coal');
  expect(coal.amount - coal.fuelAmount).toBe(8 + 16);
});
