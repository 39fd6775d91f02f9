import { useFormatters } from '../../i18n/index.ts';

/** Returns a function that writes "2 sb 3 st", or the plain number below one stack. */
export function useShortAmountText() {
  const { formatNumber, formatShortStacks } = useFormatters();
  return (amount: number, stackSize: number): string =>
    formatShortStacks(amount, stackSize) ?? formatNumber(amount);
}
