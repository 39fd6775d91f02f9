import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';

const TABBABLE_SELECTOR = ':is([tabindex="0"], input, textarea):not(:disabled, [inert] *)';

/** Also returns the focus to where it was when the layer became covered. */
export function useLayerProps(isCovered: boolean): ViewProps {
  const openerRef = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (!isCovered) openerRef.current?.focus({ preventScroll: true });
    openerRef.current = isCovered ? (document.activeElement as HTMLElement) : null;
  }, [isCovered]);
  return { inert: isCovered } as ViewProps;
}

function focusDialog(dialog: HTMLElement | null): void {
  dialog?.focus({ preventScroll: true });
}

export function useDialogProps(label: string): ViewProps {
  return { 'aria-label': label, tabIndex: -1, ref: focusDialog } as ViewProps;
}

function wrapTabOrder(event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  const controls = Array.from(document.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR));
  if (event.shiftKey) controls.reverse();
  const isLeavingDialog = event.shiftKey && document.activeElement?.matches('[role="dialog"]');
  if (document.activeElement !== controls.at(-1) && !isLeavingDialog) return;
  event.preventDefault();
  controls[0]?.focus();
}

/** Calls `onDismiss` for Escape, and keeps Tab from leaving the page. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Escape' && !event.repeat && !event.isComposing) onDismiss();
    else wrapTabOrder(event);
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    // Captured, because react-native-web's inputs stop the propagation of key events.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [isEnabled]);
}

function getVisibleFrame(): ViewStyle | undefined {
  // Pinch zoom also shrinks the visual viewport, and must magnify a sheet instead of resizing it.
  if (!visualViewport || visualViewport.scale > 1) return undefined;
  return { top: visualViewport.pageTop, height: visualViewport.height };
}

/** The part of the page above the keyboard. Safari does not resize the page for it. */
export function useVisibleFrame(): ViewStyle | undefined {
  const [frame, setFrame] = useState(getVisibleFrame);
  useEffect(() => {
    const updateFrame = () => setFrame(getVisibleFrame());
    visualViewport?.addEventListener('resize', updateFrame);
    visualViewport?.addEventListener('scroll', updateFrame);
    return () => {
      visualViewport?.removeEventListener('resize', updateFrame);
      visualViewport?.removeEventListener('scroll', updateFrame);
    };
  }, []);
  return frame;
}
