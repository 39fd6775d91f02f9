import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ACTIVATION_DISTANCE,
  DELETE_DISTANCE,
  SwipeBackdrop,
  type SwipeToDeleteProps,
} from './SwipeBackdrop.tsx';

const RETURN_DURATION_MS = 160;

export function SwipeToDelete({ onDelete, marginBottom, children }: SwipeToDeleteProps) {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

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
      <View collapsable={false} style={{ marginBottom }}>
        {isSwiping && <SwipeBackdrop />}
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
