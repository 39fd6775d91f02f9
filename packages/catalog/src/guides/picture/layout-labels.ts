import type { Point } from '../geometry/vector.ts';
import type { LabelIcon } from '../scene/types.ts';
import { PICTURE_HEIGHT, PICTURE_WIDTH } from './types.ts';

interface Label {
  readonly text: string;
  readonly icon: LabelIcon;
  /** The point of the picture that the label describes. */
  readonly anchor: Point;
}

export interface PositionedLabel extends Label {
  readonly center: Point;
  readonly width: number;
}

export const LABEL_FONT_SIZE = 13;
export const LABEL_HEIGHT = 24;
export const LABEL_ICON_WIDTH = 16;
export const LABEL_PADDING = 8;

const GAP = 7;
const TOP_ROW_Y = GAP + LABEL_HEIGHT / 2;
const BOTTOM_ROW_Y = PICTURE_HEIGHT - TOP_ROW_Y;
const NARROW_CHARACTERS = /[ .,:'fijlrtí]/g;
const WIDE_CHARACTERS = /[A-Zmw]/g;

/** An upper estimate, because the system font differs by platform and SVG cannot measure text. */
function estimateLabelWidth({ text, icon }: Label): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const textWidth = (0.63 * text.length - 0.26 * narrowCount + 0.2 * wideCount) * LABEL_FONT_SIZE;
  return Math.ceil(textWidth) + 2 * LABEL_PADDING + (icon === 'none' ? 0 : LABEL_ICON_WIDTH);
}

function getRowWidth(labels: readonly Label[]): number {
  return labels.reduce((total, label) => total + estimateLabelWidth(label) + GAP, 0);
}

/** Centers each label on its anchor, as far as its neighbors and the picture's edges allow. */
function layoutRow(labels: readonly Label[], y: number): PositionedLabel[] {
  const sorted = [...labels].sort((left, right) => left.anchor[0] - right.anchor[0]);
  let minLeft = GAP;
  return sorted.map((label, index) => {
    const width = estimateLabelWidth(label);
    const maxLeft = PICTURE_WIDTH - getRowWidth(sorted.slice(index));
    const left = Math.max(minLeft, Math.min(label.anchor[0] - width / 2, maxLeft));
    minLeft = left + width + GAP;
    return { ...label, width, center: [left + width / 2, y] };
  });
}

function getLayoutCost(labels: readonly PositionedLabel[]): number {
  return labels.reduce((total, { anchor, center, width }) => {
    if (center[0] + width / 2 > PICTURE_WIDTH) return Infinity;
    return total + Math.abs(anchor[0] - center[0]) + Math.abs(anchor[1] - center[1]);
  }, 0);
}

/**
 * Puts the labels in a row above and a row below the build, where they hide no part. Of the splits
 * that fit, it takes the one with the shortest leader lines.
 */
export function layoutLabels(labels: readonly Label[]): PositionedLabel[] {
  const sorted = [...labels].sort((upper, lower) => upper.anchor[1] - lower.anchor[1]);
  const layouts = Array.from({ length: sorted.length + 1 }, (_, topCount) => [
    ...layoutRow(sorted.slice(0, topCount), TOP_ROW_Y),
    ...layoutRow(sorted.slice(topCount), BOTTOM_ROW_Y),
  ]);
  return layouts.reduce((best, layout) =>
    getLayoutCost(layout) < getLayoutCost(best) ? layout : best,
  );
}
