import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { joinDetails } from '../../i18n/index.ts';
import { useObservableValue } from '../../platform/observable-value.ts';
import { announceMessage } from '../feedback/announce';
import {
  headerToastFrame,
  hideToast,
  TOAST_HEIGHT,
  type ToastAction,
  type ToastContent,
  type ToastFrame,
} from '../feedback/toast.ts';
import { openSheetIds } from '../primitives/sheet-context.ts';
import { Text } from '../primitives/Text.tsx';
import { Touchable } from '../primitives/Touchable.tsx';
import { getTheme } from '../theme/palettes.ts';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';

const AVERAGE_CHARACTER_WIDTH = 7;
const MAX_ANCHORED_LINE_COUNT = 2;
/** Larger text would grow the toast over the controls below the header. */
const MAX_FONT_SCALE = 1.3;
/** Except on iOS the animation runs in JavaScript, and the default spring lasts into the next taps. */
const ANIMATION = { type: 'timing', duration: 120 } as const;

/** A message too long for `frame` spreads over the header, and lets touches through. */
function getAnchoredStyle({ message, action }: ToastContent, frame: ToastFrame | null) {
  if (!frame) return undefined;
  const actionWidth = action ? action.label.length * AVERAGE_CHARACTER_WIDTH + spacing.xl : 0;
  const lineWidth = frame.width - actionWidth - spacing.md;
  const isFitting = message.length * AVERAGE_CHARACTER_WIDTH <= lineWidth * MAX_ANCHORED_LINE_COUNT;
  // An action never lies over the header's own buttons, where a finger may already be heading.
  if (!isFitting && !action) return undefined;
  const left = isFitting ? frame.left : Math.max(spacing.sm, frame.left - sizes.touchTarget);
  return { alignSelf: 'flex-start', left, width: frame.left + frame.width - left } as const;
}

/** Any sheet can grow over the header, so while one is open a toast lies above its highest position. */
function useToastFrame(): ToastFrame | null {
  const frame = useObservableValue(headerToastFrame);
  return useObservableValue(openSheetIds).length > 0 ? null : frame;
}

function ToastButton({ action, isError }: { action: ToastAction; isError: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={action.label}
      style={styles.action}
      onPress={() => {
        hideToast();
        action.onPress();
      }}
    >
      <Text
        variant="label"
        color="background"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.message, !isError && styles.actionLabel]}
      >
        {action.label}
      </Text>
    </Touchable>
  );
}

function ToastRow({ id, message, tone, action }: ToastContent) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.messageArea, !action && styles.messageAreaWithoutAction]}>
        {/* A live region announces a repeated message only if its node is new. */}
        <Text
          key={id}
          variant="caption"
          color="background"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <ToastButton action={action} isError={tone === 'error'} />}
    </View>
  );
}

function ToastCard({ content }: { content: ToastContent }) {
  const styles = useStyles();
  const anchoredStyle = getAnchoredStyle(content, useToastFrame());
  const { id, tone, detail } = content;

  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios')
      announceMessage(joinDetails(content.message, content.detail?.message));
  }, [content]);

  return (
    <View testID="toast" style={[styles.card, tone === 'error' && styles.errorCard, anchoredStyle]}>
      <ToastRow {...content} />
      {detail && (
        <View style={styles.detail}>
          <ToastRow id={id} tone={tone} message={detail.message ?? ''} action={detail.action} />
        </View>
      )}
    </View>
  );
}

function ToastRegion({ content }: { content?: ToastContent }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingTop = useToastFrame()?.top ?? insets.top + spacing.xs;
  return (
    <View aria-live="polite" style={[styles.region, { paddingTop }]}>
      {content && <ToastCard content={content} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<ToastContent>) => (
    <ToastRegion content={isVisible ? props : undefined} />
  ),
};

/** Mount it once, after `SheetHost`. */
export function ToastHost() {
  return <Toast type="notice" config={TOAST_CONFIG} animationConfig={ANIMATION} topOffset={0} />;
}

const useStyles = createStyles(({ colors, biomeId, appearance }) => ({
  region: { width: '100%', minHeight: sizes.touchTarget, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOAST_HEIGHT,
    pointerEvents: 'box-none',
  },
  detail: {
    marginTop: spacing.xs,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.muted,
    pointerEvents: 'box-none',
  },
  card: {
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.sheetMaxWidth,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  errorCard: { backgroundColor: colors.danger },
  messageArea: {
    flex: 1,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.md,
    pointerEvents: 'none',
  },
  messageAreaWithoutAction: { paddingRight: spacing.md },
  message: { fontWeight: '600', lineHeight: 16 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: 110,
    minHeight: sizes.touchTarget,
    marginVertical: (TOAST_HEIGHT - sizes.touchTarget) / 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  // The card inverts the appearance, so the action takes the opposite appearance's accent.
  actionLabel: { color: getTheme(biomeId, appearance === 'dark' ? 'light' : 'dark').colors.accent },
}));
