import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Leaf } from '@/components/issues/viewer/leaf';
import { useArticleTap } from '@/hooks/issues/use-article-tap';
import { useDrawnPages } from '@/hooks/issues/use-drawn-pages';
import { usePageGestures } from '@/hooks/issues/use-page-gestures';
import type { TypesetIssue } from '@/lib/issues/typeset';
import type { Extent } from '@/lib/issues/zoom';

type Props = {
  issue: TypesetIssue;
  index: number;
  stage: Extent;
  /** The size of a page that is not zoomed. */
  sheet: Extent;
  onTurn: (index: number) => void;
  /** The page in view is complete, so there is time for other drawing. */
  onDrawn: () => void;
};

/** The pages side by side, to be swiped through and zoomed. */
export const PageStrip = ({ issue, index, stage, sheet, onTurn, onDrawn }: Props) => {
  const [restingZoom, setRestingZoom] = useState(1);
  const { drawn, reportLoaded } = useDrawnPages(issue, index, onDrawn);
  const tap = useArticleTap();
  const { gesture, zoomStyle, stripStyle } = usePageGestures({
    stage,
    sheet,
    index,
    count: issue.pageCount,
    onTurn,
    onZoomed: setRestingZoom,
    onTouch: tap.withdraw,
    onGesture: tap.overrule,
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Animated.View
              style={[styles.fill, { width: issue.pageCount * stage.width }, stripStyle]}
            >
              {drawn.map((place) => {
                const inView = place === index;
                return (
                  <View
                    key={place}
                    testID={inView ? 'current-page' : undefined}
                    aria-hidden={!inView}
                    style={[styles.slot, { left: place * stage.width, ...stage }]}
                  >
                    <Leaf
                      page={issue.page(place)}
                      width={sheet.width}
                      zoom={inView ? restingZoom : 1}
                      onLoaded={reportLoaded}
                      onPressArticle={inView ? tap.press : undefined}
                    />
                  </View>
                );
              })}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
