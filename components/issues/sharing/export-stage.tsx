import { useMemo, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { PageView } from '@/components/page/page-view';
import { Color } from '@/constants/theme';
import { sizeWithin } from '@/hooks/articles/use-photo';
import type { Drawing } from '@/hooks/issues/use-sharing';
import { layoutWidthFor } from '@/lib/issues/capture';
import { PAGE_WIDTH, picturesOf } from '@/press/page';

/** Lays a page out at its export size, out of sight, and says when it can be captured. */
export const ExportStage = ({ drawing }: { drawing: Drawing }) => {
  const { order, index, onDrawn, onMissing } = drawing;
  const sheet = useRef<ViewInstance>(null);
  const width = layoutWidthFor(order.pixelWidth);
  const page = order.issue.page(index);
  const pixels = order.pixelWidth / PAGE_WIDTH;
  const photoSizes = useMemo(
    () =>
      picturesOf(page).map(({ photo, box }) =>
        sizeWithin(photo, box.width * pixels, box.height * pixels),
      ),
    [page, pixels],
  );
  // A phone reports a photo as loaded just before it puts the photo in its view.
  const reportDrawn = () => requestAnimationFrame(() => sheet.current && onDrawn(sheet.current));

  return (
    <View aria-hidden style={styles.wings}>
      <View ref={sheet} testID="export" collapsable={false} style={[styles.sheet, { width }]}>
        <PageView
          key={index}
          page={page}
          width={width}
          photoSize={photoSizes}
          onReady={reportDrawn}
          onMissing={onMissing}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  wings: { position: 'absolute', top: -1, left: -1, width: 1, height: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', top: 1, left: 1, backgroundColor: Color.sheet },
});
