import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { TextInput } from 'react-native';

// It takes TextInput's props and forwards its ref, but is typed against gesture-handler's wrapper.
export const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;
