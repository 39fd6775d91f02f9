import { describe, expect, it } from 'vitest';
import { applyTint, DYE_COLORS } from './tints.ts';

const MEASURED_COLORS = ['#111111', '#222222', '#333333'];
const RULES = [
  { itemIdPattern: /_paint_ball$/, role: 'primary', colors: DYE_COLORS },
  { itemIdPattern: /^mekanism:/, role: 'accent', colors: { elite: '#4cc3ee' } },
  { itemIdPattern: /_bucket$/, role: 'primary', colors: { brine: '#f2e39a' } },
];

describe('applyTint', () => {
  it('distinguishes light blue from blue', () => {
    expect(applyTint('ae2:light_blue_paint_ball', MEASURED_COLORS, RULES)).not.toEqual(
      applyTint('ae2:blue_paint_ball', MEASURED_COLORS, RULES),
    );
  });

  it('changes only the accent of a tiered machine', () => {
    expect(applyTint('mekanism:elite_bin', MEASURED_COLORS, RULES)).toEqual([
      '#111111',
      '#222222',
      '#4cc3ee',
    ]);
  });

  it('continues past a matching rule that has no colour for the item', () => {
    const [primary] = applyTint('mekanism:brine_bucket', MEASURED_COLORS, RULES);
    expect(primary).toBe('#f2e39a');
  });

  it('ignores a colour word outside the dyed families', () => {
    expect(applyTint('botania:black_hole_talisman', MEASURED_COLORS, RULES)).toEqual(
      MEASURED_COLORS,
    );
  });
});
