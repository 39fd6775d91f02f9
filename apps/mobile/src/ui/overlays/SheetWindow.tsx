import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const SetParentCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

interface SheetWindowProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * The layer above the app that a sheet is drawn in. React Native's Modal keeps the caller's React
 * context and provides Android's back button, Escape, the dialog role and focus trapping.
 */
export function SheetWindow({ label, onRequestClose, children }: SheetWindowProps) {
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetParentCoveredContext);
  // UIKit refuses to present while a Modal that this one replaces is still up, so iOS waits a frame.
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    // The keyboard of an input underneath would otherwise cover this sheet.
    Keyboard.dismiss();
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  const content = (
    <SetParentCoveredContext value={setIsCovered}>{children}</SetParentCoveredContext>
  );

  // When nested Modals unmount together, UIKit dismisses only the inner view controller, and the
  // outer one stays above the app and blocks all touches.
  if (setParentCovered && Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      visible={isPresented}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered && Platform.OS === 'web'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
