import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { sheetOf } from '@/components/page/framed-page';
import { PageView } from '@/components/page/page-view';
import type { Page } from '@/press/page';

/** Any wider, and a page's artwork would be taller than the 4096 px that every phone can draw. */
const MOST_PIXELS = 2880;

type Props = {
  page: Page;
  width: number;
  /** How much an ancestor magnifies it. */
  zoom: number;
  onLoaded: () => void;
  onPressArticle?: (id: string) => void;
};

/** A page that stays sharp when magnified: it is drawn that much larger, and shrunk to `width`. */
export const Leaf = memo(({ page, width, zoom, onLoaded, onPressArticle }: Props) => {
  const drawnWidth = Math.round(Math.min(width * zoom, MOST_PIXELS / PixelRatio.get()));
  return (
    <View style={sheetOf(width)}>
      <View
        style={[styles.drawing, { width: drawnWidth, transform: [{ scale: width / drawnWidth }] }]}
      >
        <PageView
          page={page}
          width={drawnWidth}
          photoSize="full"
          onReady={onLoaded}
          onMissing={onLoaded}
          onPressArticle={onPressArticle}
        />
      </View>
    </View>
  );
});
Leaf.displayName = 'Leaf';

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
