import { useState, type ComponentProps } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { createStore } from 'zustand';

import { PageStrip } from '@/components/issues/viewer/page-strip';
import { Space } from '@/constants/theme';
import type { Extent } from '@/lib/issues/zoom';
import { PAGE_HEIGHT, PAGE_WIDTH, pageHeightAt } from '@/press/page';

const fit = (stage: Extent): Extent => {
  const byHeight = ((stage.height - Space.xs) * PAGE_WIDTH) / PAGE_HEIGHT;
  const width = Math.floor(Math.min(stage.width - 2 * Space.gutter, byHeight));
  return { width, height: pageHeightAt(width) };
};

/** Kept between visits, so that the page is drawn without waiting to be measured again. */
const lastStage = createStore<Extent | null>(() => null);

type Props = Omit<ComponentProps<typeof PageStrip>, 'stage' | 'sheet'>;

/** Takes all the room that the controls leave, and shows the page as large as fits it. */
export const PageStage = (props: Props) => {
  const [stage, setStage] = useState(lastStage.getState);
  const measure = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // In a browser, a screen that another one covers has no size.
    if (height === 0 || (width === stage?.width && height === stage.height)) return;
    setStage({ width, height });
    lastStage.setState({ width, height });
  };

  return (
    <View testID="stage" onLayout={measure} style={styles.stage}>
      {stage && <PageStrip {...props} stage={stage} sheet={fit(stage)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
