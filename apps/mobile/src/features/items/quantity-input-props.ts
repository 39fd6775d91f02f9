import { Platform, type TextInputProps } from 'react-native';

/** For a field that takes "3 stacks + 12": a keyboard that shows digits first and has letters. */
export const QUANTITY_INPUT_PROPS = {
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    // Android's only text keyboard with a row of digits and no suggestions.
    android: 'visible-password',
  } as const),
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;
