import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, Icon, radii, spacing } from '../../ui/index.ts';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;
const RETURN_DURATION_MS = 160;

/** A browser ends a mouse drag with a click on the button where it began. */
function suppressClicks(): () => void {
  const stopClick = (event: Event) => event.stopPropagation();
  window.addEventListener('click', stopClick, true);
  return () => window.removeEventListener('click', stopClick, true);
}

interface SwipeToDeleteProps {
  /** Resolves with whether the row was deleted. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  useEffect(() => (isSwiping && Platform.OS === 'web' ? suppressClicks() : undefined), [isSwiping]);

  async function finishSwipe(shouldDelete: boolean) {
    // A deleted row's view is recycled for another line, so it returns without animation.
    const duration = shouldDelete && (await onDelete()) ? 0 : RETURN_DURATION_MS;
    offset.set(withTiming(0, { duration }));
    setTimeout(() => setIsSwiping(false), duration);
  }

  const panGesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: (event) => {
      'worklet';
      offset.set(Math.min(event.translationX, 0));
    },
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(finishSwipe, !event.canceled && event.translationX < -DELETE_DISTANCE);
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <Icon icon={Trash2} color="danger" />
          </View>
        )}
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.dangerTint,
  },
}));
