import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/index.ts';
import { IconButton } from '../controls/Button.tsx';
import { IsInsideSheetContext } from '../primitives/sheet-context.ts';
import { acceptPress } from '../primitives/tap-guard.ts';
import { Heading, Text } from '../primitives/Text.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';
import { SheetPortal } from './SheetPortal.tsx';

const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };
const TALL_SNAP_POINTS = ['100%'];
const OPENING_TIMEOUT_MS = 1000;

/** Evaluates the sheet, gesture and animation libraries, which load on their first use. */
export function preloadSheetLibraries(): unknown {
  return BottomSheet;
}

// A browser scrolls an `overflow: hidden` box to reveal the focused control, which would displace
// the sheet while it slides in. `clip` forbids that scrolling.
const CONTAINER_STYLE = Platform.select({
  web: { overflowX: 'clip', overflowY: 'clip' } as ViewStyle,
});

const DismissSheetContext = createContext<() => void>(() => undefined);

function Backdrop({ animatedIndex }: Pick<BottomSheetBackdropProps, 'animatedIndex'>) {
  const styles = useStyles();
  const dismissSheet = use(DismissSheetContext);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));
  // Responder props keep the backdrop out of the focus order; the close button is its twin.
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        if (acceptPress(event)) dismissSheet();
      }}
    />
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function Background() {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

interface SheetFrameProps {
  label: string;
  isTall: boolean;
  onClose: () => void;
  /** When set, dragging down is disabled and every other dismissal calls this instead. */
  onDismissBlocked?: () => void;
  /** A nested sheet. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A sheet's backdrop, surface, drag gesture and keyboard avoidance. */
export function SheetFrame({
  label,
  isTall,
  onClose,
  onDismissBlocked,
  overlay,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const hasOpenedRef = useRef(false);
  const animatedIndex = useSharedValue(-1);

  // A sheet that mounts while JavaScript is busy can stay off screen, until it is told to open:
  // https://github.com/gorhom/react-native-bottom-sheet/issues/2721
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!hasOpenedRef.current) sheetRef.current?.snapToIndex(0);
    }, OPENING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function closeSheet() {
    Keyboard.dismiss();
    // BottomSheet ignores close() until its opening animation has been laid out.
    if (hasOpenedRef.current) sheetRef.current?.forceClose();
    else onClose();
  }
  const dismissSheet = onDismissBlocked ?? closeSheet;

  return (
    <SheetPortal label={label} onRequestClose={dismissSheet}>
      <DismissSheetContext value={dismissSheet}>
        <Backdrop animatedIndex={animatedIndex} />
        <View style={styles.column}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={Background}
            containerStyle={CONTAINER_STYLE}
            handleComponent={Handle}
            enableDynamicSizing={!isTall}
            snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
            enablePanDownToClose={!onDismissBlocked}
            // With a mouse, dragging content selects text; the handle still drags the sheet.
            enableContentPanningGesture={Platform.OS !== 'web'}
            keyboardBehavior={isTall ? 'extend' : 'interactive'}
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.xl}
            onChange={() => {
              hasOpenedRef.current = true;
            }}
            onClose={onClose}
          >
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </BottomSheet>
        </View>
      </DismissSheetContext>
      {overlay}
    </SheetPortal>
  );
}

export interface SheetHeaderProps {
  /** Also the dialog's accessible name. */
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an `ItemSlot`. */
  leading?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading }: SheetHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const dismissSheet = use(DismissSheetContext);
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Heading>{title}</Heading>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={X}
        color="muted"
        label={t('close')}
        onPress={dismissSheet}
        style={styles.closeButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.line },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
}));
