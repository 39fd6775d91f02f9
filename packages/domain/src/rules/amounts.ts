export const STACKS_PER_SHULKER_BOX = 27;

export interface LineAmounts {
  readonly have: number;
  readonly target: number;
}

export interface AmountBreakdown {
  shulkerBoxes: number;
  stacks: number;
  items: number;
}

export function getRemaining({ have, target }: LineAmounts): number {
  return Math.max(target - have, 0);
}

export function getSurplus({ have, target }: LineAmounts): number {
  return Math.max(have - target, 0);
}

export function isComplete({ have, target }: LineAmounts): boolean {
  return have >= target;
}

/** An item with a `stackSize` of 1 is counted in shulker boxes and items, never in stacks. */
export function splitAmount(amount: number, stackSize: number): AmountBreakdown {
  const boxSize = stackSize * STACKS_PER_SHULKER_BOX;
  const unboxedAmount = amount % boxSize;
  const stacks = stackSize > 1 ? Math.floor(unboxedAmount / stackSize) : 0;
  return {
    shulkerBoxes: Math.floor(amount / boxSize),
    stacks,
    items: unboxedAmount - stacks * stackSize,
  };
}
