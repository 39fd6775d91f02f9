import { PortalProvider, usePortal } from '@gorhom/portal';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservableValue } from '../../platform/observable-value.ts';
import { openSheetIds } from '../primitives/sheet-context.ts';
import { useDialogProps, useDismissKey, useLayerProps, useVisibleFrame } from './modality';
import { useContextBridge } from './screen-context.tsx';

function AppLayer({ children }: { children: ReactNode }) {
  const layerProps = useLayerProps(useObservableValue(openSheetIds).length > 0);
  return (
    <View {...layerProps} style={styles.app}>
      {children}
    </View>
  );
}

/** Draws the open sheets above `children`. Mount it once, inside the app-wide providers. */
export function SheetHost({ children }: { children: ReactNode }) {
  return (
    <PortalProvider>
      <AppLayer>{children}</AppLayer>
    </PortalProvider>
  );
}

interface SheetPortalProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

function Dialog({ id, label, onRequestClose, children }: SheetPortalProps & { id: string }) {
  const isCovered = useObservableValue(openSheetIds).at(-1) !== id;
  const layerProps = useLayerProps(isCovered);
  const dialogProps = useDialogProps(label);
  const visibleFrame = useVisibleFrame();
  useDismissKey(!isCovered, onRequestClose);
  return (
    <View
      {...layerProps}
      {...dialogProps}
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, styles.dialog, visibleFrame]}
    >
      {children}
    </View>
  );
}

/** Renders `children` as a modal dialog in `SheetHost`, with the caller's screen contexts. */
export function SheetPortal({ label, onRequestClose, children }: SheetPortalProps) {
  const id = useId();
  const { updatePortal, removePortal } = usePortal();
  const content = useContextBridge(children);

  useLayoutEffect(() => {
    openSheetIds.setValue([...openSheetIds.getValue(), id]);
    return () => {
      openSheetIds.setValue(openSheetIds.getValue().filter((openId) => openId !== id));
      removePortal(id);
    };
  }, [id, removePortal]);

  // The library's `Portal` updates after the paint, which is too late for a controlled input.
  useLayoutEffect(() => {
    updatePortal(
      id,
      <Dialog key={id} id={id} label={label} onRequestClose={onRequestClose}>
        {content}
      </Dialog>,
    );
  }, [content, id, label, onRequestClose, updatePortal]);

  return null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  dialog: { outlineWidth: 0, outlineStyle: 'solid' },
});
