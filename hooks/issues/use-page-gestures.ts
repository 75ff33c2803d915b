import { useEffect, useEffectEvent } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { Space } from '@/constants/theme';
import { EASE_OUT, usePageZoom } from '@/hooks/issues/use-page-zoom';
import { DOUBLE_TAP_MS } from '@/lib/issues/single-taps';
import { pageAfterSwipe, within, type Extent } from '@/lib/issues/zoom';

/** A double tap makes the page this wide, where its smallest body text reads at 18. */
const READING_WIDTH = 810;
/** A pinch that ends below this snaps back, so that swiping works again. */
const LEAST_ZOOM = 1.1;
/** How much of a drag past the first or last page is followed. */
const END_GIVE = 0.25;

type Options = {
  stage: Extent;
  sheet: Extent;
  index: number;
  count: number;
  onTurn: (index: number) => void;
  /** The zoom has come to rest. */
  onZoomed: (zoom: number) => void;
  /** A finger has come down. */
  onTouch: () => void;
  /** A drag, pinch or double tap has ended. */
  onGesture: () => void;
};

/** Pinch and double tap zoom the page. A drag moves it when zoomed, and turns it when not. */
export const usePageGestures = (options: Options) => {
  const { stage, sheet, index, count, onTurn, onZoomed, onTouch, onGesture } = options;
  const { zoom, style, stretch, easeTo, drag, glide } = usePageZoom(stage, sheet, onZoomed);
  /** The page in view, with a fraction during a swipe. */
  const position = useSharedValue(index);
  const turning = useSharedValue(false);

  const showWholePage = useEffectEvent(() => scheduleOnUI(easeTo, 1, 0, 0));
  useEffect(() => {
    position.set(withTiming(index, EASE_OUT));
    showWholePage();
  }, [position, index, stage]);

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: Space.md,
    // The screen's edge is left to the system's swipe back.
    hitSlop: { left: -Space.gutter },
    onBegin: () => scheduleOnRN(onTouch),
    onActivate: ({ numberOfPointers }) =>
      turning.set(numberOfPointers === 1 && zoom.get() < LEAST_ZOOM),
    onUpdate: ({ changeX, changeY, translationX }) => {
      if (!turning.get()) return drag(changeX, changeY);
      const pulled = index - translationX / stage.width;
      const allowed = within(pulled, 0, count - 1);
      position.set(allowed + (pulled - allowed) * END_GIVE);
    },
    onDeactivate: ({ translationX, velocityX, velocityY, canceled }) => {
      scheduleOnRN(onGesture);
      if (zoom.get() >= LEAST_ZOOM) glide(velocityX, velocityY);
      const landing =
        turning.get() && !canceled
          ? pageAfterSwipe(index, count, translationX / stage.width, velocityX / stage.width)
          : index;
      position.set(withTiming(landing, EASE_OUT));
      if (landing !== index) scheduleOnRN(onTurn, landing);
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      turning.set(false);
      position.set(withTiming(index, EASE_OUT));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => stretch(scaleChange, focalX, focalY),
    onDeactivate: () => {
      scheduleOnRN(onGesture);
      if (zoom.get() < LEAST_ZOOM) easeTo(1, 0, 0);
      else scheduleOnRN(onZoomed, zoom.get());
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MS,
    maxDistance: Space.xxl,
    onActivate: ({ x, y }) => {
      scheduleOnRN(onGesture);
      easeTo(zoom.get() < LEAST_ZOOM ? READING_WIDTH / sheet.width : 1, x, y);
    },
  });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * stage.width }],
  }));

  // They compete, or two quick pinches would also count as a double tap.
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), doubleTap);
  return { gesture, zoomStyle: style, stripStyle };
};
