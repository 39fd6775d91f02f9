import { BottomSheetScrollView, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { LegendList } from '@legendapp/list/react-native';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Button } from '../controls/Button.tsx';
import { KEYBOARD_SCROLL_PROPS, type VirtualizedListProps } from '../layout/Screen.tsx';
import { Text } from '../primitives/Text.tsx';
import { spacing } from '../theme/tokens.ts';
import { SheetFrame, SheetHeader, type SheetHeaderProps } from './SheetFrame.tsx';

interface SheetProps extends SheetHeaderProps {
  /** Called once the player has dismissed the sheet; the caller then unmounts it. */
  onClose: () => void;
  /**
   * `fit` is as high as its content and scrolls when that overflows. `tall` fills the window and
   * does not scroll: give it a `SheetList` or a `SheetScrollView`.
   */
  variant?: 'fit' | 'tall';
  /** The main buttons. In a tall sheet they stay above the keyboard. */
  footer?: ReactNode;
  /** Asks before a dismissal discards what was typed. */
  hasUnsavedChanges?: boolean;
  children?: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({
  onClose,
  variant = 'fit',
  footer,
  hasUnsavedChanges = false,
  children,
  ...headerProps
}: SheetProps) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The sheet would otherwise stay above the screen that a link or the browser's Back opens.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  const isTall = variant === 'tall';
  const content = (
    <View
      style={[styles.content, isTall && styles.fill, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <SheetHeader {...headerProps} />
      {isTall ? <View style={styles.tallBody}>{children}</View> : children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );

  return (
    <SheetFrame
      label={headerProps.title}
      isTall={isTall}
      onClose={onClose}
      onDismissBlocked={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : undefined}
      overlay={
        isConfirmingDiscard && (
          <ConfirmDialog
            isDestructive
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            onConfirm={onClose}
            onClose={() => setIsConfirmingDiscard(false)}
          />
        )
      }
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </SheetFrame>
  );
}

/** The virtualized list of a tall sheet. */
export function SheetList<Item>(props: VirtualizedListProps<Item>) {
  const language = useLanguage();
  // Until the sheet has been measured its height is unbounded, and the list would render every row.
  const maxHeight = useWindowDimensions().height;
  const renderScrollable = useBottomSheetScrollableCreator();
  // The sheet spreads a style array into StyleSheet.compose, which takes two styles; LegendList's has four.
  const renderScrollComponent = ({ contentContainerStyle, ...scrollProps }: ScrollViewProps) =>
    renderScrollable({
      ...scrollProps,
      contentContainerStyle: StyleSheet.flatten(contentContainerStyle),
    });
  return (
    <View style={[styles.edgeToEdge, { maxHeight }]}>
      <LegendList
        key={language}
        {...KEYBOARD_SCROLL_PROPS}
        recycleItems={false}
        renderScrollComponent={renderScrollComponent}
        style={styles.fill}
        contentContainerStyle={styles.gutters}
        {...props}
      />
    </View>
  );
}

/** The scrolling body of a tall sheet. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  return (
    <View style={styles.edgeToEdge}>
      <BottomSheetScrollView {...KEYBOARD_SCROLL_PROPS}>
        <View style={styles.content}>{children}</View>
      </BottomSheetScrollView>
    </View>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called after a dismissal, and also just before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation('common');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
          <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tallBody: { flex: 1, gap: spacing.md },
  footer: { gap: spacing.sm },
  edgeToEdge: { flex: 1, marginHorizontal: -spacing.lg },
  gutters: { paddingHorizontal: spacing.lg },
});
