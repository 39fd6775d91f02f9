import Toast from 'react-native-toast-message';
import { createObservableValue } from '../../platform/observable-value.ts';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'error';
  action?: ToastAction;
  /** A second row, below the message. */
  detail?: { message?: string; action: ToastAction };
}

export interface ToastContent extends ToastOptions {
  id: number;
}

/** In window coordinates. */
export interface ToastFrame {
  left: number;
  top: number;
  width: number;
}

/** Holds two lines of text. */
export const TOAST_HEIGHT = 36;
const DURATION_MS = { info: 5000, error: 9000 };

export const isToastVisible = createObservableValue(false);
/** The space under the focused header's title: the one part of a screen that holds no control. */
export const headerToastFrame = createObservableValue<ToastFrame | null>(null);

let nextToastId = 0;
let tabChangeCount = 0;

/** Replaces the current toast. Screen readers announce `message`. */
export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'notice',
    props: { ...options, id: nextToastId++ } satisfies ToastContent,
    visibilityTime: DURATION_MS[options.tone ?? 'info'],
    onShow: () => isToastVisible.setValue(true),
    onHide: () => isToastVisible.setValue(false),
  });
}

export function hideToast(): void {
  Toast.hide();
}

/** Hides the toast, and cancels those of the actions that are still running. */
export function dismissTabToasts(): void {
  tabChangeCount += 1;
  hideToast();
}

/** `showToast` for an action that begins now. It shows nothing once the player has left the tab. */
export function bindToastToTab(): typeof showToast {
  const initialCount = tabChangeCount;
  return (options) => {
    if (tabChangeCount === initialCount) showToast(options);
  };
}
