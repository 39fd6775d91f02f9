// BottomSheetTextInput calls TextInput.State.currentlyFocusedInput, which react-native-web lacks.
export { TextInput as SheetTextInput } from 'react-native';
