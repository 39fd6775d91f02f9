import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, playHaptic, useTheme } from '../../ui/index.ts';

const FLOURISH_DURATION_MS = 550;
const PARTICLE_DISTANCE = 34;
const PARTICLE_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315].map(
  (degrees) => (degrees * Math.PI) / 180,
);

function Particle({ angle, progress }: { angle: number; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const distance = progress.get() * PARTICLE_DISTANCE;
    return {
      opacity: 1 - progress.get() ** 2,
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, { backgroundColor: colors.accent }, animatedStyle]} />
  );
}

/** With reduced motion on, Reanimated jumps to the end, where the particles are invisible. */
function Flourish() {
  const progress = useSharedValue(0);
  useEffect(() => {
    playHaptic('success');
    progress.set(withTiming(1, { duration: FLOURISH_DURATION_MS }));
  }, [progress]);
  return PARTICLE_ANGLES.map((angle) => <Particle key={angle} angle={angle} progress={progress} />);
}

/** The check mark of a complete line. It animates only when the line completes while on screen. */
export function CompletionMark({
  itemName,
  isComplete,
}: {
  itemName: string;
  isComplete: boolean;
}) {
  // A recycled row keeps its state, so the state names the item that it saw incomplete.
  const [incompleteItemName, setIncompleteItemName] = useState(isComplete ? null : itemName);
  if (!isComplete && incompleteItemName !== itemName) setIncompleteItemName(itemName);
  if (!isComplete) return null;
  return (
    <View style={styles.mark}>
      {incompleteItemName === itemName && <Flourish />}
      <Icon icon={CircleCheck} size={26} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 6, height: 6 },
});
