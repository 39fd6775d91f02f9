export const QUICK_AMOUNTS = [1, 16, 64].map((amount) => ({ amount, label: `+${amount}` }));

/** In a dense row, "+1 sb" replaces "+1" and "+16", so that "+64" stays in its column. */
export function listLargeAmounts(shulkerBoxAmount: number, isDense = false) {
  const shulkerBox = { amount: shulkerBoxAmount, label: '+1 sb' };
  return isDense ? [shulkerBox, ...QUICK_AMOUNTS.slice(-1)] : [...QUICK_AMOUNTS, shulkerBox];
}
