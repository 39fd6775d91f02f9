export { AmountButton } from './AmountButton.tsx';
export { AmountField } from './AmountField.tsx';
export { AmountSheet } from './AmountSheet.tsx';
export { ControlsLayout } from './ControlsLayout.tsx';
export { QuickButtons } from './QuickButtons.tsx';
export { useAmountTexts } from './use-amount-texts.ts';
export { useLogEntry, useUndoableDispatch } from './use-undoable-dispatch.ts';
