import type { Point } from '../geometry/vector.ts';
import { LABEL_FONT_SIZE, LABEL_HEIGHT, LABEL_ICON_WIDTH, LABEL_PADDING } from './layout-labels.ts';
import type { PositionedLabel } from './layout-labels.ts';
import type { Palette } from './palette.ts';
import {
  createFill,
  createStroke,
  formatCircle,
  formatPolyline,
  formatRoundedRectangle,
} from './path-data.ts';
import type { PathShape, TextShape } from './types.ts';

function formatCross([x, y]: Point): string {
  return `${formatPolyline([[x - 3.5, y - 3.5]])}l7 7m0 -7l-7 7`;
}

function drawIcon({ icon, center, width, anchor }: PositionedLabel, color: string): PathShape[] {
  const [x, y] = [center[0] - width / 2 + LABEL_PADDING + 5, center[1]];
  if (icon === 'none') return [];
  if (icon === 'mistake')
    return [createStroke(formatCross([x, y]) + formatCross(anchor), color, 2)];
  const buttonX = icon === 'rightClick' ? x + 2.5 : x - 2.5;
  return [
    createStroke(formatRoundedRectangle([x, y], 11, 15, 4.5), color, 1.2),
    createFill(formatRoundedRectangle([buttonX, y - 3.2], 5, 7, 1.5), color),
  ];
}

/** Draws a label's leader line, anchor marker, background and icon. */
export function drawLabelPaths(label: PositionedLabel, palette: Palette): PathShape[] {
  const isMistake = label.icon === 'mistake';
  const color = isMistake ? palette.mistake : palette.label;
  const leader =
    formatPolyline([label.center, label.anchor]) + formatCircle(label.anchor, isMistake ? 7.5 : 2);
  const background = formatRoundedRectangle(label.center, label.width, LABEL_HEIGHT, 7);
  return [
    createStroke(leader, palette.lineOutline, 3),
    { d: leader + background, fill: color, stroke: color, strokeWidth: 1.2 },
    ...drawIcon(label, palette.labelText),
  ];
}

export function drawLabelText(
  { text, icon, center }: PositionedLabel,
  palette: Palette,
): TextShape {
  return {
    text,
    x: center[0] + (icon === 'none' ? 0 : LABEL_ICON_WIDTH / 2),
    y: center[1] + LABEL_FONT_SIZE * 0.35,
    fill: palette.labelText,
    fontSize: LABEL_FONT_SIZE,
  };
}
