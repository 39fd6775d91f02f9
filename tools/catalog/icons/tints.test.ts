import { describe, expect, it } from 'vitest';
import { applyTint } from './tints.ts';

const MEASURED_COLORS = ['#111111', '#222222', '#333333'];

describe('applyTint', () => {
  it('distinguishes light blue from blue', () => {
    expect(applyTint('ae2:light_blue_paint_ball', MEASURED_COLORS)).not.toEqual(
      applyTint('ae2:blue_paint_ball', MEASURED_COLORS),
    );
  });

  it('changes only the accent of a tiered machine', () => {
    expect(applyTint('mekanism:elite_bin', MEASURED_COLORS)).toEqual([
      '#111111',
      '#222222',
      '#4cc3ee',
    ]);
  });

  it('continues past a matching rule that has no colour for the item', () => {
    const [primary] = applyTint('mekanism:brine_bucket', MEASURED_COLORS);
    expect(primary).toBe('#f2e39a');
  });

  it('ignores a colour word outside the dyed families', () => {
    expect(applyTint('botania:black_hole_talisman', MEASURED_COLORS)).toEqual(MEASURED_COLORS);
  });
});
