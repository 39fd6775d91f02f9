import type { JsonNode } from '../recipes/parsing/json-node.ts';

/** The mean of a constant, a range or a weighted list. Any other provider, or none, counts as 1. */
export function getMeanValue(provider: JsonNode | undefined): number {
  if (!provider) return 1;
  if (typeof provider.value === 'number') return provider.value;

  const innerProvider = provider.find('value', 'source');
  if (innerProvider) return Math.max(0, getMeanValue(innerProvider));

  const options = provider.find('distribution')?.asArray();
  if (options) {
    let totalWeight = 0;
    let weightedSum = 0;
    for (const option of options) {
      const weight = option.get('weight').asNumber();
      totalWeight += weight;
      weightedSum += weight * getMeanValue(option.get('data'));
    }
    return weightedSum / totalWeight;
  }
  return (
    (getMeanValue(provider.find('min_inclusive', 'min')) +
      getMeanValue(provider.find('max_inclusive', 'max'))) /
    2
  );
}
