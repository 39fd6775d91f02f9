import { Pressable, StyleSheet, type ViewProps } from 'react-native';

export interface TouchableProps extends ViewProps {
  /** Must contain the control's visible text. Omitted: that text is the label. */
  'aria-label'?: string;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The base of every control: a `Pressable` with pressed and disabled feedback. */
export function PressableTouchable({
  'aria-label': label,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      aria-label={label}
      role={role}
      {...props}
      style={({ pressed }) => [
        touchableStyles.base,
        style,
        pressed && touchableStyles.pressed,
        props.disabled && touchableStyles.disabled,
      ]}
    />
  );
}

export const touchableStyles = StyleSheet.create({
  // Lists and sheets clip their content, so the focus ring is drawn inside the control.
  base: { outlineOffset: -2, cursor: 'pointer' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45, cursor: 'auto' },
});
