export { AddItemsSheet } from './AddItemsSheet.tsx';
export { AvailabilityBadge } from './AvailabilityBadge.tsx';
export { ListPicker } from './ListPicker.tsx';
export { QuickRequestSheet } from './QuickRequestSheet.tsx';
export { useListPicker } from './use-list-picker.ts';
