import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, Icon, radii, shieldPoint, spacing } from '../../ui/index.ts';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;
const RETURN_DURATION_MS = 160;

interface SwipeToDeleteProps {
  /** Resolves with whether the row was deleted. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

function SwipeBackdrop() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Icon icon={Trash2} color="danger" />
    </View>
  );
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  async function finishSwipe(shouldDelete: boolean) {
    // A deleted row's view is recycled for another line, so it returns without animation.
    const duration = shouldDelete && (await onDelete()) ? 0 : RETURN_DURATION_MS;
    offset.set(withTiming(0, { duration }));
    setTimeout(() => setIsSwiping(false), duration);
  }

  const panGesture = usePanGesture({
    testID: 'swipe-to-delete',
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
      // A mouse drag ends in a click on the control where it began.
      scheduleOnRN(shieldPoint, { x: event.absoluteX, y: event.absoluteY });
      scheduleOnRN(finishSwipe, !event.canceled && event.translationX < -DELETE_DISTANCE);
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && <SwipeBackdrop />}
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
