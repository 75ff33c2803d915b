import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Duration } from '@/constants/theme';
import { MAX_ZOOM, offsetAbout, slack, within, type Extent } from '@/lib/issues/zoom';

export const EASE_OUT = { duration: Duration.medium, easing: Easing.out(Easing.cubic) };

/** A page's magnification and offset, and the moves that change them on the UI thread. */
export const usePageZoom = (stage: Extent, sheet: Extent, onRest: (zoom: number) => void) => {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const slackAt = (scale: number) => {
    'worklet';
    return {
      x: slack(sheet.width, stage.width, scale),
      y: slack(sheet.height, stage.height, scale),
    };
  };

  /** Where the page must be at `wanted` for the point of the stage at (atX, atY) to stay still. */
  const framing = (wanted: number, atX: number, atY: number) => {
    'worklet';
    const scale = within(wanted, 1, MAX_ZOOM);
    const growth = scale / zoom.get();
    const most = slackAt(scale);
    return {
      scale,
      x: within(offsetAbout(atX - stage.width / 2, x.get(), growth), -most.x, most.x),
      y: within(offsetAbout(atY - stage.height / 2, y.get(), growth), -most.y, most.y),
    };
  };

  const stretch = (growth: number, atX: number, atY: number) => {
    'worklet';
    const next = framing(zoom.get() * growth, atX, atY);
    zoom.set(next.scale);
    x.set(next.x);
    y.set(next.y);
  };

  const easeTo = (wanted: number, atX: number, atY: number) => {
    'worklet';
    const next = framing(wanted, atX, atY);
    x.set(withTiming(next.x, EASE_OUT));
    y.set(withTiming(next.y, EASE_OUT));
    zoom.set(withTiming(next.scale, EASE_OUT, () => scheduleOnRN(onRest, next.scale)));
  };

  const drag = (byX: number, byY: number) => {
    'worklet';
    const most = slackAt(zoom.get());
    x.set(within(x.get() + byX, -most.x, most.x));
    y.set(within(y.get() + byY, -most.y, most.y));
  };

  const glide = (velocityX: number, velocityY: number) => {
    'worklet';
    const most = slackAt(zoom.get());
    x.set(withDecay({ velocity: velocityX, clamp: [-most.x, most.x] }));
    y.set(withDecay({ velocity: velocityY, clamp: [-most.y, most.y] }));
  };

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return { zoom, style, stretch, easeTo, drag, glide };
};
