export { AddItemsSheet } from './AddItemsSheet.tsx';
export { ListPicker } from './ListPicker.tsx';
export { useListPicker } from './use-list-picker.ts';
