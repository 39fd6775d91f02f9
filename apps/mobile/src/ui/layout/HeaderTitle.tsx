import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View, type ViewInstance } from 'react-native';
import { useObservableValue } from '../../platform/observable-value.ts';
import { headerToastFrame, isToastVisible, TOAST_HEIGHT } from '../feedback/toast.ts';
import { Heading, Text } from '../primitives/Text.tsx';
import { sizes, spacing } from '../theme/tokens.ts';

/** How far the title may rise into the header's top padding. */
const TITLE_CLEARANCE = spacing.md;
/** How far a toast reaches into the header's bottom padding. */
const TOAST_OVERHANG = spacing.xs;
const ANIMATION_CONFIG = { duration: 120, useNativeDriver: Platform.OS !== 'web' };

const HEADING_PROPS = {
  stack: { variant: 'title', numberOfLines: 2, maxFontSizeMultiplier: 1.6 },
  large: { variant: 'display', numberOfLines: 2, maxFontSizeMultiplier: 1.3 },
  world: { variant: 'banner', maxFontSizeMultiplier: 1.3 },
} as const;

export interface HeaderTitleProps {
  /** Also names the browser tab. */
  title: string;
  subtitle?: string;
  /**
   * `stack`: back button and title. `large`: a tab's first screen, without a back button.
   * `world`: like `stack`, with a bolder title that is never truncated.
   * `bare`: back button only, for a screen whose content draws its own level 1 heading.
   */
  variant?: 'stack' | 'large' | 'world' | 'bare';
}

/** Lifts the title above a toast with a transform, so that the header's height stays the same. */
export function HeaderTitle({ title, subtitle, variant = 'stack' }: HeaderTitleProps) {
  const isFocused = useIsFocused();
  const hasToast = useObservableValue(isToastVisible) && isFocused;
  const areaRef = useRef<ViewInstance>(null);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [heading, setHeading] = useState({ y: 0, height: 0 });
  const [progress] = useState(() => new Animated.Value(0));
  const isLarge = variant === 'large';

  const toastTop = Math.max(area.height, sizes.touchTarget) + TOAST_OVERHANG - TOAST_HEIGHT;
  const liftedOffset = Math.min(0, toastTop - heading.y - heading.height);
  const liftedScale = Math.min(1, (toastTop + TITLE_CLEARANCE) / heading.height);
  const interpolateTo = (outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const transform = [
    { translateY: interpolateTo([0, liftedOffset]) },
    { scale: interpolateTo([1, liftedScale]) },
  ];

  useLayoutEffect(() => {
    if (!isFocused) return;
    areaRef.current?.measureInWindow((left, top, width) => {
      if (width > 0) headerToastFrame.setValue({ left, top: top + toastTop, width });
    });
  }, [area, hasToast, isFocused, toastTop]);

  useEffect(() => {
    Animated.timing(progress, { ...ANIMATION_CONFIG, toValue: hasToast ? 1 : 0 }).start();
  }, [hasToast, progress]);

  return (
    <View
      ref={areaRef}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={[styles.area, isLarge && styles.largeArea]}
    >
      {variant !== 'bare' && (
        <Animated.View
          onLayout={({ nativeEvent }) => setHeading(nativeEvent.layout)}
          style={[styles.heading, { transform }]}
        >
          <Heading level={1} {...HEADING_PROPS[variant]}>
            {title}
          </Heading>
        </Animated.View>
      )}
      {subtitle ? (
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.6}
          style={hasToast && styles.coveredSubtitle}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  largeArea: { marginLeft: spacing.sm },
  heading: { transformOrigin: 'left bottom' },
  coveredSubtitle: { opacity: 0 },
});
