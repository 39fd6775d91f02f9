import { useLayoutEffect, useRef, type KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import {
  acceptPress,
  DOUBLE_TAP_TIMEOUT_MS,
  getTap,
  isSecondTap,
  shieldPoint,
  type Tap,
} from './tap-guard.ts';

export interface TouchableProps extends ViewProps {
  /** Must contain the control's visible text. Omitted: that text is the label. */
  'aria-label'?: string;
  disabled?: boolean;
  /** Counts every tap, however fast. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** react-native-web ignores Space on all but a button, and Enter on a link without an `href`. */
function clickOnIgnoredKey(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget } = event;
  const role = currentTarget.getAttribute('role');
  const isIgnoredKey = key === ' ' ? role !== 'button' : key === 'Enter' && role === 'link';
  if (!isIgnoredKey || event.target !== currentTarget) return;
  event.preventDefault();
  if (!event.repeat) currentTarget.click();
}

const KEYBOARD_PROPS = Platform.select<object>({ web: { onKeyDown: clickOnIgnoredKey } });

/** The base of every control: a `Pressable` with pressed and disabled feedback. */
export function Touchable({
  'aria-label': label,
  role = 'button',
  isRepeatable = false,
  style,
  onPress,
  ...props
}: TouchableProps) {
  const repeatedTapRef = useRef<{ tap: Tap; handledAt: number }>(null);

  // A run of taps can remove its own row. The next tap must not reach the row that moves up.
  useLayoutEffect(
    () => () => {
      const { tap, handledAt = 0 } = repeatedTapRef.current ?? {};
      if (tap && performance.now() - handledAt < DOUBLE_TAP_TIMEOUT_MS) shieldPoint(tap);
    },
    [],
  );

  function acceptRepeatablePress(event: GestureResponderEvent): boolean {
    const tap = getTap(event);
    if (tap && isSecondTap(tap)) return false;
    repeatedTapRef.current = tap && { tap, handledAt: performance.now() };
    return true;
  }

  return (
    <Pressable
      aria-label={label}
      role={role}
      {...KEYBOARD_PROPS}
      {...props}
      onPress={(event) => {
        if (isRepeatable ? acceptRepeatablePress(event) : acceptPress(event)) onPress?.();
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Lists and sheets clip their content, so the focus ring is drawn inside the control.
  base: { outlineOffset: -2, cursor: 'pointer', userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45, cursor: 'auto' },
});
