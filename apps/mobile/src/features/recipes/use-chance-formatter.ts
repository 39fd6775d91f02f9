import type { Fraction } from '@village-planner/catalog/recipes';
import { useFormatters } from '../../i18n/index.ts';

/** The formatter returns a percentage, or null for a certain output. */
export function useChanceFormatter(): (chance: Fraction) => string | null {
  const { formatPercent } = useFormatters();
  return ({ numerator, denominator }) =>
    numerator === denominator ? null : formatPercent((100 * numerator) / denominator);
}
