import type { MouseEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useObservableValue } from '../../platform/observable-value.ts';
import { DOUBLE_TAP_SLOP, shieldedPoint } from '../primitives/tap-guard.ts';

// The second click would otherwise take the focus from a field that the first has just opened.
const KEEP_FOCUS_PROPS = Platform.select<object>({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

/** Absorbs the second tap of a double tap. Mount it once, above everything else. */
export function TapShield() {
  const point = useObservableValue(shieldedPoint);
  if (!point) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      <View
        {...KEEP_FOCUS_PROPS}
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        style={[styles.shield, { left: point.x, top: point.y }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
    cursor: 'pointer',
  },
});
