import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';

/** Scrolls a ScrollView just far enough to show the bottom edge of one of its direct children. */
export function useScrollIntoView() {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [targetBottom, setTargetBottom] = useState(0);

  useEffect(() => {
    if (viewportHeight === 0) return;
    const y = Math.max(0, targetBottom + spacing.medium - viewportHeight);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [targetBottom, viewportHeight, isMotionReduced]);

  return {
    scrollRef,
    onViewportLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setViewportHeight(layout.height),
    onTargetLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setTargetBottom(layout.y + layout.height),
  };
}
