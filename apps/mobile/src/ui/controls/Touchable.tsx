import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Must contain the control's visible text. Omitted: that text is the label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with pressed and disabled feedback. */
export function Touchable({
  'aria-label': label,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  // react-native-web activates only role="button" with the space bar.
  const handleKeyDown: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    (event.currentTarget as unknown as HTMLElement).click();
  };

  return (
    <Pressable
      aria-label={label}
      role={role}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? handleKeyDown : undefined}
      {...props}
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
  base: { outlineOffset: -2 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
