import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useMemo, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type KeyboardAvoidingViewProps,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useLanguage } from '../../i18n/index.ts';
import { createStyles } from '../theme/ThemeScope.tsx';
import { sizes, spacing } from '../theme/tokens.ts';
import { FreezeWhileHidden } from './FreezeWhileHidden';

// A browser resizes the page for its keyboard.
const ScreenFrame: ComponentType<KeyboardAvoidingViewProps> =
  Platform.OS === 'web' ? View : KeyboardAvoidingView;

interface ScreenProps {
  /** Lifts the `sizes.contentMaxWidth` limit, for grids and multi-column layouts. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The root of every screen: a `Header`, then content, then an optional `MainAction`. */
export function Screen({ isFullWidth = false, children }: ScreenProps) {
  const styles = useStyles();
  return (
    <ScreenFrame role="main" behavior="padding" style={styles.screen}>
      <View style={[styles.fill, !isFullWidth && styles.column]}>{children}</View>
    </ScreenFrame>
  );
}

/** Controls that stay in place between the header and the scrolling content. */
export function Toolbar({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.toolbar, style]} />;
}

// In browsers "on-drag" blurs the input on any scroll, including one caused by typing.
export const KEYBOARD_SCROLL_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

// LegendList's web build applies this as plain CSS, which has no `paddingHorizontal`.
const CONTENT_PADDING = {
  paddingLeft: spacing.lg,
  paddingRight: spacing.lg,
  paddingBottom: spacing.xl,
};

export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      {...props}
      contentContainerStyle={[styles.scrollContent, CONTENT_PADDING, contentContainerStyle]}
    />
  );
}

/** With the default of 250 points, a fast fling on a slow phone outruns the rendered rows. */
const DRAW_DISTANCE = 450;

export type VirtualizedListProps<Item> = LegendListProps<Item> & { ref?: Ref<LegendListRef> };

/** A `LegendList` with the screen's gutters. */
export function ScreenList<Item>(props: VirtualizedListProps<Item>) {
  const styles = useStyles();
  const language = useLanguage();
  // LegendList keeps a rendered row until its item changes, whatever its language.
  const extraData = useMemo(
    (): unknown[] => [language, props.extraData],
    [language, props.extraData],
  );
  return (
    <FreezeWhileHidden>
      <LegendList
        {...KEYBOARD_SCROLL_PROPS}
        recycleItems={false}
        drawDistance={DRAW_DISTANCE}
        style={styles.list}
        {...props}
        extraData={extraData}
        contentContainerStyle={[CONTENT_PADDING, props.contentContainerStyle]}
      />
    </FreezeWhileHidden>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { maxWidth: sizes.contentMaxWidth, marginHorizontal: 'auto' },
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scrollContent: { flexGrow: 1 },
  // Browsers scroll an opaque list without repainting it.
  list: { flex: 1, backgroundColor: colors.background },
}));
