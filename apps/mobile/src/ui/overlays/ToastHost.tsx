import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { announceMessage } from '../feedback/announce';
import { hideToast, restoreToast, type ToastContent } from '../feedback/toast.ts';
import { Text } from '../primitives/Text.tsx';
import { Touchable } from '../primitives/Touchable';
import { getTheme } from '../theme/palettes.ts';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';

const AVERAGE_CHARACTER_WIDTH = 7;
const MAX_ANCHORED_LINE_COUNT = 3;
/** Larger text would grow the toast over the controls below the header. */
const MAX_FONT_SCALE = 1.3;
/** Except on iOS the animation runs in JavaScript, and the default spring lasts into the next taps. */
const ANIMATION = { type: 'timing', duration: 120 } as const;

/** A message too long for the title area takes the window's width and lets touches through. */
function getAnchoredStyle({ anchorFrame, message, action }: ToastContent) {
  if (!anchorFrame) return undefined;
  const actionWidth = action ? action.label.length * AVERAGE_CHARACTER_WIDTH + spacing.xl : 0;
  const lineWidth = anchorFrame.width - actionWidth - spacing.md;
  const isFitting = message.length * AVERAGE_CHARACTER_WIDTH <= lineWidth * MAX_ANCHORED_LINE_COUNT;
  return isFitting
    ? ({
        alignSelf: 'flex-start',
        // Widened, so that the rounded corner covers the title's first letter.
        marginLeft: anchorFrame.x - spacing.xs,
        width: anchorFrame.width + spacing.xs,
        minHeight: anchorFrame.height,
      } as const)
    : undefined;
}

function ToastCard({ content }: { content: ToastContent }) {
  const styles = useStyles();
  const { message, tone, action } = content;

  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') announceMessage(content.message);
  }, [content]);

  return (
    <View
      testID="toast"
      style={[styles.card, tone === 'error' && styles.errorCard, getAnchoredStyle(content)]}
    >
      <View style={[styles.messageArea, !action && styles.messageAreaWithoutAction]}>
        {/* A live region announces a repeated message only if its node is new. */}
        <Text
          key={content.id}
          variant="caption"
          color="background"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && (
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
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={tone !== 'error' && styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function ToastRegion({ content }: { content?: ToastContent }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.region}>
      {content && <ToastCard content={content} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<ToastContent>) => (
    <ToastRegion content={isVisible ? props : undefined} />
  ),
};

/** One host is mounted at the root and one in each open sheet; the topmost shows the toast. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => restoreToast, []);
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      animationConfig={ANIMATION}
      topOffset={insets.top + spacing.lg}
    />
  );
}

const useStyles = createStyles(({ colors, biomeId, appearance }) => ({
  region: { width: '100%', minHeight: sizes.touchTarget, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.sheetMaxWidth,
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  errorCard: { backgroundColor: colors.danger },
  messageArea: {
    flex: 1,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    pointerEvents: 'none',
  },
  messageAreaWithoutAction: { paddingRight: spacing.md },
  message: { fontWeight: '600', lineHeight: 16 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  // The card inverts the appearance, so the action takes the opposite appearance's accent.
  actionLabel: { color: getTheme(biomeId, appearance === 'dark' ? 'light' : 'dark').colors.accent },
}));
