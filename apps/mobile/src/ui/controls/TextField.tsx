import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { useLiveRegionFallback } from '../feedback/use-live-region-fallback.ts';
import { KeyHint } from '../keyboard/KeyHint.tsx';
import { useScreenKeyListener } from '../keyboard/use-shortcut.ts';
import { Icon } from '../primitives/Icon.tsx';
import { IsInsideSheetContext } from '../primitives/sheet-context.ts';
import { SYSTEM_FONT_FAMILY, Text } from '../primitives/Text.tsx';
import { createStyles, useTheme } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';
import { IconButton } from './Button.tsx';
import { SheetTextInput } from './SheetTextInput';
import { useControlledText } from './use-controlled-text.ts';

export interface TextFieldHandle {
  focus: () => void;
}

interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextFieldHandle>;
  /** `large` shows a number that reads at arm's length. */
  size?: 'regular' | 'large';
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** This key focuses the input and selects its text. Escape blurs it. */
  shortcutKey?: string;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
}

function focusInput(input: TextInputInstance | null) {
  if (Platform.OS === 'web') {
    // Scrolling to an input in a sheet that is still off screen would displace the sheet.
    (input as unknown as HTMLElement | null)?.focus({ preventScroll: true });
  } else {
    input?.focus();
  }
}

function InputBox({
  label,
  ref,
  size = 'regular',
  leading,
  trailing,
  isInvalid = false,
  shortcutKey,
  autoFocus = false,
  selectTextOnFocus = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, appearance } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInputInstance>(null);
  const isInsideSheet = use(IsInsideSheetContext);
  const Input = isInsideSheet ? SheetTextInput : TextInput;
  const textProps = useControlledText(props.value, props.onChangeText);
  // react-native-web selects in a timeout, so a digit typed at once would be appended to the old text.
  const selectsSynchronously = Platform.OS === 'web' && autoFocus && selectTextOnFocus;

  useImperativeHandle(ref, () => ({ focus: () => focusInput(inputRef.current) }), []);

  useEffect(() => {
    if (!autoFocus) return undefined;
    if (!isInsideSheet) return focusInput(inputRef.current);
    // Deferred by a frame, so that the sheet first records where to return focus.
    const frameId = requestAnimationFrame(() => focusInput(inputRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [autoFocus, isInsideSheet]);

  useScreenKeyListener(({ key, target, blurTarget }) => {
    if (!shortcutKey) return false;
    if (key === 'Escape' && isFocused) blurTarget();
    if (key !== shortcutKey || target === 'input') return false;
    focusInput(inputRef.current);
    (inputRef.current as unknown as HTMLInputElement).select();
    return true;
  });

  return (
    <View
      style={[styles.box, style, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}
    >
      {leading}
      <Input
        ref={inputRef}
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={appearance}
        maxFontSizeMultiplier={size === 'large' ? 1.2 : undefined}
        {...props}
        {...textProps}
        selectTextOnFocus={selectTextOnFocus && !selectsSynchronously}
        onFocus={(event) => {
          if (selectsSynchronously) (event.target as unknown as HTMLInputElement).select();
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          size === 'large' && styles.largeInput,
          props.multiline && styles.multilineInput,
          inputStyle,
        ]}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
}

export function TextField({ isLabelHidden = false, hint, error, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  useLiveRegionFallback(error);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="muted">
          {props.label}
        </Text>
      )}
      <InputBox {...props} isInvalid={Boolean(error)} />
      {error ? (
        <Text role="alert" aria-live="assertive" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface SearchFieldProps extends Omit<
  InputBoxProps,
  'leading' | 'trailing' | 'isInvalid' | 'style'
> {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. Outside a sheet, the `/` key focuses the field. */
export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const shortcutKey = use(IsInsideSheetContext) ? undefined : '/';
  const keyHint = shortcutKey && (
    <View style={styles.keyHint}>
      <KeyHint label={shortcutKey} />
    </View>
  );
  return (
    <InputBox
      role="searchbox"
      shortcutKey={shortcutKey}
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      style={styles.searchBox}
      leading={<Icon icon={Search} size={20} color="muted" />}
      trailing={
        props.value === '' ? (
          keyHint
        ) : (
          <IconButton icon={X} label={t('clearSearch')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  searchBox: { paddingRight: 0, borderColor: colors.line },
  keyHint: { paddingRight: spacing.md },
  focusedBox: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + 2,
    padding: 0,
    fontFamily: SYSTEM_FONT_FAMILY,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  largeInput: { minHeight: 62, fontSize: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
  multilineInput: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
