import type { Guide } from '@village-planner/catalog/guides';
import { useDeferredValue, useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { StepPage } from './StepPage.tsx';

interface StepPagerProps {
  guide: Guide;
  stepIndex: number;
  onChangeStep: (stepIndex: number) => void;
}

/** The steps side by side in a paging scroll view, which gives each platform its own swipe. */
export function StepPager({ guide, stepIndex, onChangeStep }: StepPagerProps) {
  const { t } = useTranslation('guides');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledIndexRef = useRef(stepIndex);
  const [pageWidth, setPageWidth] = useState(0);
  // After a resize, the scroll offset counts in the old `pageWidth` until it is restored.
  const restoredPageWidthRef = useRef(0);
  // The other steps' pictures are drawn in the background, so that a turn only has to scroll.
  const hasAllPictures = useDeferredValue(pageWidth > 0);

  useLayoutEffect(() => {
    // A change that came from a swipe is already on screen, and scrolling would interrupt it.
    if (scrolledIndexRef.current === stepIndex) return;
    scrolledIndexRef.current = stepIndex;
    scrollViewRef.current?.scrollTo({ x: stepIndex * pageWidth, animated: false });
  }, [pageWidth, stepIndex]);

  function updatePageWidth({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers measures 0 on the web.
    if (layout.width > 0) setPageWidth(layout.width);
  }

  function restoreScrollOffset() {
    restoredPageWidthRef.current = pageWidth;
    scrollViewRef.current?.scrollTo({ x: stepIndex * pageWidth, animated: false });
  }

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const isResizing =
      Math.abs(nativeEvent.layoutMeasurement.width - pageWidth) > 1 ||
      restoredPageWidthRef.current !== pageWidth;
    const scrolledIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (isResizing || scrolledIndex === scrolledIndexRef.current) return;
    scrolledIndexRef.current = scrolledIndex;
    onChangeStep(scrolledIndex);
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      keyboardShouldPersistTaps="handled"
      role="group"
      aria-label={t('stepCount', { count: guide.steps.length })}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={updatePageWidth}
      onContentSizeChange={restoreScrollOffset}
      onScroll={handleScroll}
      style={styles.pager}
    >
      {pageWidth > 0 &&
        guide.steps.map((step, index) => (
          <View key={index} aria-hidden={index !== stepIndex} style={{ width: pageWidth }}>
            <StepPage
              guide={guide}
              step={step}
              stepIndex={index}
              hasPicture={index === stepIndex || hasAllPictures}
            />
          </View>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pager: { flexGrow: 0, outlineOffset: -2 } });
