/** Maps pack ids to the state, enabled or disabled, that they must have. */
type Clause = Record<string, boolean>;

/** A predicate over a world's packs in disjunctive normal form: it holds when any clause does. */
export type Condition = Clause[];

export const ALWAYS: Condition = [{}];
export const NEVER: Condition = [];

function isImpliedBy(general: Clause, specific: Clause): boolean {
  return Object.keys(general).every((packId) => specific[packId] === general[packId]);
}

export function combineAny(conditions: readonly Condition[]): Condition {
  const shortestFirst = conditions
    .flat()
    .sort((left, right) => Object.keys(left).length - Object.keys(right).length);
  const clauses: Clause[] = [];
  for (const clause of shortestFirst) {
    if (!clauses.some((general) => isImpliedBy(general, clause))) clauses.push(clause);
  }
  return clauses;
}

function mergeClauses(left: Clause, right: Clause): Condition {
  const merged = { ...left, ...right };
  const isContradiction = !isImpliedBy(left, merged);
  return isContradiction ? NEVER : [merged];
}

export function combineAll(conditions: readonly Condition[]): Condition {
  return conditions.reduce(
    (combined, condition) =>
      combineAny(combined.flatMap((left) => condition.map((right) => mergeClauses(left, right)))),
    ALWAYS,
  );
}

export function negateCondition(condition: Condition): Condition {
  return combineAll(
    condition.map((clause) =>
      Object.entries(clause).map(([packId, isEnabled]) => ({ [packId]: !isEnabled })),
    ),
  );
}
