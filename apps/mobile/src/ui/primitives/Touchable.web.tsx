import type { KeyboardEvent, MouseEvent } from 'react';
import { View } from 'react-native';
import { PressableTouchable, touchableStyles, type TouchableProps } from './PressableTouchable.tsx';

const ENABLED_DATA_SET = { touchable: true };

function clickOnKeyDown(event: KeyboardEvent<HTMLElement>): void {
  if ((event.key !== ' ' && event.key !== 'Enter') || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/**
 * Uses the browser's own click, and the `:active` rule in index.html. react-native-web's `Pressable`
 * renders again on each hover, focus, press and release.
 */
export function Touchable(props: TouchableProps) {
  const { role = 'button', disabled, style, onPress, onLongPress, ...viewProps } = props;
  if (onLongPress) return <PressableTouchable {...props} />;

  const domProps: object = {
    dataSet: disabled ? undefined : ENABLED_DATA_SET,
    // A `button` element handles its keys itself.
    onKeyDown: role === 'button' ? undefined : clickOnKeyDown,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress?.();
    },
  };
  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      {...viewProps}
      {...domProps}
      style={[touchableStyles.base, style, disabled && touchableStyles.disabled]}
    />
  );
}
