import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastContent extends ToastOptions {
  id: number;
  /** Extent of the focused header's title, in window coordinates. */
  anchorFrame?: { x: number; width: number; height: number };
}

const DURATION_MS = { info: 5000, error: 9000 };

let anchorRef: RefObject<ViewInstance | null> | undefined;
let visibleToast: ToastContent | undefined;
let nextToastId = 0;

/** Toasts appear over the header's title, the one area of a screen that holds no control. */
export function registerToastAnchor(ref: RefObject<ViewInstance | null>): () => void {
  anchorRef = ref;
  return () => {
    if (anchorRef === ref) anchorRef = undefined;
  };
}

function presentToast(content: ToastContent) {
  visibleToast = content;
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: DURATION_MS[content.tone ?? 'info'],
    onHide: () => {
      if (visibleToast === content) visibleToast = undefined;
    },
  });
}

/** Replaces the current toast. Screen readers announce `message`. */
export function showToast(options: ToastOptions): void {
  const content = { ...options, id: nextToastId++ };
  const anchor = anchorRef?.current;
  if (!anchor) {
    presentToast(content);
    return;
  }
  anchor.measureInWindow((x, _y, width, height) =>
    presentToast({ ...content, anchorFrame: { x, width, height } }),
  );
}

export function hideToast(): void {
  Toast.hide();
}

/** Moves the visible toast to the topmost host, after the sheet that hosted it has closed. */
export function restoreToast(): void {
  if (visibleToast) presentToast(visibleToast);
}
