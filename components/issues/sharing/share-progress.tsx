import { StyleSheet, View } from 'react-native';

import { PigeonFlying } from '@/components/drawings/pigeon-flying';
import { Type } from '@/components/ui/type';
import { ShareText } from '@/constants/strings/viewer';
import { Color, Space } from '@/constants/theme';
import type { Sharing } from '@/hooks/issues/use-sharing';
import { pagesOf } from '@/lib/issues/export';

const DRAWING_WIDTH = 140;

/** How far an order has got, which is all the way once its pages are drawn. */
export const ShareProgress = ({ sharing }: { sharing: Sharing }) => {
  const pages = pagesOf(sharing.order);
  const drawing = sharing.step === 'drawing';
  const done = drawing ? pages.indexOf(sharing.index) : pages.length;
  const label = drawing ? ShareText.progress(done + 1, pages.length) : ShareText.prepared(done);
  // The page in hand counts as half, so the bar is never empty.
  const share = Math.min(1, (done + 0.5) / pages.length);

  return (
    <View style={styles.progress}>
      <PigeonFlying width={DRAWING_WIDTH} />
      <Type kind="aside" tone="secondary" centred aria-live="polite">
        {label}
      </Type>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={pages.length}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${share * 100}%` }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: Space.md, paddingBottom: Space.sm },
  track: { alignSelf: 'stretch', backgroundColor: Color.divider },
  bar: { height: Space.xs, backgroundColor: Color.text },
});
