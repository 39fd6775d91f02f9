import { describe, expect, it } from 'vitest';
import type { Point } from '../geometry/vector.ts';
import { GUIDES } from '../topics.ts';
import { layoutLabels, type PositionedLabel } from './layout-labels.ts';
import { PICTURE_HEIGHT, PICTURE_WIDTH } from './types.ts';

const TOP_RIGHT: Point = [PICTURE_WIDTH, 40];

function layoutTwice(text: string) {
  const label = { text, icon: 'none', anchor: TOP_RIGHT } as const;
  return layoutLabels([label, label]) as [PositionedLabel, PositionedLabel];
}

describe('layoutLabels', () => {
  it('puts labels with the same anchor side by side', () => {
    const [left, right] = layoutTwice('Short');
    expect(right.center[0] - left.center[0]).toBeGreaterThan(left.width);
  });

  it('moves a label to the other row when one row is full', () => {
    const [upper, lower] = layoutTwice('A label that fills most of the row');
    expect(lower.center[1] - upper.center[1]).toBeGreaterThan(PICTURE_HEIGHT / 2);
  });

  it.each(['en', 'es'] as const)('fits the %s labels of every step in the picture', (language) => {
    const labels = GUIDES.flatMap((guide) => guide.steps).flatMap((step) =>
      layoutLabels(
        step.picture
          .filter((command) => command.type === 'label')
          .map(({ text, icon }) => ({ text: text[language], icon, anchor: TOP_RIGHT })),
      ),
    );
    expect(labels.filter(({ center, width }) => center[0] + width / 2 > PICTURE_WIDTH)).toEqual([]);
  });
});
