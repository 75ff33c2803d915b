import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArticlePhoto } from '@/components/articles/article-photo';
import { frameOf } from '@/components/page/frame';
import { greeked, LEGIBLE_SIZE } from '@/components/page/greeking';
import { PageArtwork } from '@/components/page/page-artwork';
import { PageLine } from '@/components/page/page-line';
import { PagePlaces } from '@/components/page/page-places';
import { Color, Size } from '@/constants/theme';
import { usePageReady, type PageListeners } from '@/hooks/issues/use-page-ready';
import { useFaces } from '@/hooks/use-faces';
import { grown } from '@/press/art/figures';
import { linesOf, PAGE_HEIGHT, PAGE_WIDTH, picturesOf, type Page } from '@/press/page';
import type { PhotoSize } from '@/types/articles';

type Props = PageListeners & {
  page: Page;
  width: number;
  /** For every photo, or for each in turn. */
  photoSize: PhotoSize | PhotoSize[];
  /** Without it the page is only a picture, which screen readers pass over. */
  onPressArticle?: (id: string) => void;
  markedArticleId?: string;
};

const layersOf = (page: Page, scale: number) => {
  const figures = page.marks.filter((mark) => mark.kind === 'figure');
  const pictures = picturesOf(page);
  const type = linesOf(page);
  const lines = type.filter(({ size }) => size * scale >= LEGIBLE_SIZE);
  const tiny = type.filter(({ size }) => size * scale < LEGIBLE_SIZE);
  return {
    skies: page.marks.filter((mark) => mark.kind === 'sky'),
    under: [...figures.filter(({ raised }) => !raised), ...greeked(tiny)],
    over: figures.filter(({ raised }) => raised),
    pictures,
    lines,
    photoKeys: pictures.map(({ photo }) => photo.key),
    faces: [...new Set(lines.map(({ face }) => face))],
  };
};

const MARK_MARGIN = 14;

/** The one renderer. It multiplies every size, with no transform, so a page is sharp at any width. */
export const PageView = memo((props: Props) => {
  const { page, width, photoSize, onMissing, onPressArticle, markedArticleId } = props;
  const scale = width / PAGE_WIDTH;
  const layers = useMemo(() => layersOf(page, scale), [page, scale]);
  const faces = useFaces(layers.faces);
  const reportLoaded = usePageReady(layers.photoKeys, faces, props);
  const marked = page.places.find(({ id }) => id === markedArticleId);

  return (
    <View
      testID="page"
      style={[styles.sheet, { width, height: PAGE_HEIGHT * scale, backgroundColor: page.paper }]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.print]}>
        {layers.skies.map(({ box, colors }, index) => (
          <LinearGradient key={index} colors={colors} style={frameOf(box, scale)} />
        ))}
        <PageArtwork figures={layers.under} scale={scale} />
        {layers.pictures.map(({ articleId, photo, box, radius, tilt }, index) => (
          <ArticlePhoto
            key={`${articleId} ${photo.key}`}
            photo={photo}
            size={typeof photoSize === 'string' ? photoSize : photoSize[index]!}
            style={[frameOf(box, scale, tilt), { borderRadius: radius * scale }]}
            onLoad={() => reportLoaded(photo.key)}
            onError={() => onMissing?.('photo')}
          />
        ))}
        <PageArtwork figures={layers.over} scale={scale} />
        {faces !== 'loading' &&
          layers.lines.map((line, index) => <PageLine key={index} line={line} scale={scale} />)}
        {marked && (
          <View
            testID="marked-article"
            style={[frameOf(grown(marked.box, MARK_MARGIN), scale), styles.marked]}
          />
        )}
      </View>
      {onPressArticle && <PagePlaces places={page.places} scale={scale} onPress={onPressArticle} />}
    </View>
  );
});
PageView.displayName = 'PageView';

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden' },
  print: { pointerEvents: 'none' },
  marked: { borderWidth: Size.thickRule, borderColor: Color.accent },
});
