import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { Duration } from '@/constants/theme';

/** Eases from 0 to 1 on mounting, or jumps there under Reduce Motion. */
export const useEntrance = (duration: number = Duration.medium) => {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: still ? 0 : duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress, duration]);
  return progress;
};
