import type { GestureResponderEvent } from 'react-native';
import { createObservableValue } from '../../platform/observable-value.ts';

export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** Half a touch target, so that the centre of a neighbouring control stays pressable. */
export const DOUBLE_TAP_SLOP = 22;

interface Point {
  x: number;
  y: number;
}

export interface Tap extends Point {
  /** When the finger lifted, which may be long before a busy JavaScript thread learns of it. */
  timestamp: number;
}

/** `TapShield` covers this point, so that a second tap reaches nothing, not even a text field. */
export const shieldedPoint = createObservableValue<Point | null>(null);

let shieldTimer: ReturnType<typeof setTimeout> | undefined;
let lastTap: Tap | null = null;

/** Returns null for a press by keyboard or screen reader, which has no position or click count. */
export function getTap(event: Partial<GestureResponderEvent>): Tap | null {
  const { nativeEvent, timeStamp = 0 } = event;
  if (!nativeEvent?.pageY || ('detail' in nativeEvent && nativeEvent.detail === 0)) return null;
  const { pageX, pageY, timestamp = timeStamp } = nativeEvent;
  return { x: pageX, y: pageY, timestamp };
}

function isNear(tap: Point, point: Point | null): boolean {
  return (
    !!point && Math.max(Math.abs(tap.x - point.x), Math.abs(tap.y - point.y)) < DOUBLE_TAP_SLOP
  );
}

/** Catches the second tap that a phone has hit-tested before the shield was drawn. */
export function isSecondTap(tap: Tap): boolean {
  const isRecent = !!lastTap && tap.timestamp - lastTap.timestamp < DOUBLE_TAP_TIMEOUT_MS;
  return isNear(tap, shieldedPoint.getValue()) || (isRecent && isNear(tap, lastTap));
}

/** Ignores taps near `point`, in window coordinates, for `DOUBLE_TAP_TIMEOUT_MS`. */
export function shieldPoint(point: Point): void {
  clearTimeout(shieldTimer);
  shieldTimer = setTimeout(() => shieldedPoint.setValue(null), DOUBLE_TAP_TIMEOUT_MS);
  shieldedPoint.setValue(point);
}

/** Returns false for the second tap of a double tap, whichever control received the first. */
export function acceptPress(event: GestureResponderEvent): boolean {
  const tap = getTap(event);
  if (!tap) return true;
  if (isSecondTap(tap)) return false;
  lastTap = tap;
  shieldPoint(tap);
  return true;
}
