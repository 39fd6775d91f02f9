import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { combineAll, combineAny, negateCondition } from './condition.ts';

const packStates = { create: fc.boolean(), ae2: fc.boolean(), goety: fc.boolean() };
const anyWorld = fc.record(packStates);
const anyCondition = fc.array(fc.record(packStates, { requiredKeys: [] }), { maxLength: 4 });

function evaluateCondition(condition, world) {
  return condition.some((clause) =>
    Object.keys(clause).every((packId) => clause[packId] === world[packId]),
  );
}

it.each([
  ['combineAll', combineAll, (results) => results.every(Boolean)],
  ['combineAny', combineAny, (results) => results.some(Boolean)],
])('%s agrees with Boolean logic', (_name, combineConditions, combineResults) => {
  const property = fc.property(
    fc.array(anyCondition, { maxLength: 3 }),
    anyWorld,
    (conditions, world) => {
      const expected = combineResults(
        conditions.map((condition) => evaluateCondition(condition, world)),
      );
      expect(evaluateCondition(combineConditions(conditions), world)).toBe(expected);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('negateCondition inverts the result in every world', () => {
  const property = fc.property(anyCondition, anyWorld, (condition, world) => {
    expect(evaluateCondition(negateCondition(condition), world)).toBe(
      !evaluateCondition(condition, world),
    );
  });
  fc.assert(property, { seed: 1 });
});
