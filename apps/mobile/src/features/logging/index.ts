export { AmountButton } from './AmountButton.tsx';
export { AmountField } from './AmountField.tsx';
export { AmountSheet } from './AmountSheet.tsx';
export { ControlsLayout } from './ControlsLayout.tsx';
export { QuickButtons } from './QuickButtons.tsx';
export { useAmountTexts } from './use-amount-texts.ts';
export { useLogEntry } from './use-log-entry.ts';
export { usePendingHave, type ShowPendingAmount } from './use-pending-have.ts';
export { useUndoableDispatch } from './use-undoable-dispatch.ts';
