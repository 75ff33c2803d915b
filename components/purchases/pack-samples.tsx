import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IssueCover } from '@/components/issues/issue-cover';
import { useContentWidth } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { Type } from '@/components/ui/type';
import { PackText } from '@/constants/strings/purchases';
import { DesignText } from '@/constants/strings/viewer';
import { Space } from '@/constants/theme';
import { useSampleEdition } from '@/hooks/purchases/use-sample-edition';
import { PACK_DESIGNS } from '@/lib/purchases/ownership';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/press/page';
import type { DesignId } from '@/types/issues';

/** The height of the rest of the sheet. */
const SURROUNDINGS = 320;
/** On a short screen the sheet scrolls, rather than show a sample too small to judge. */
const LEAST_WIDTH = 240;

/** A full page in each of the pack's designs, side by side. */
export const PackSamples = ({ initialDesign }: { initialDesign: DesignId }) => {
  const edition = useSampleEdition();
  const first = Math.max(0, PACK_DESIGNS.indexOf(initialDesign));
  const [index, setIndex] = useState(first);

  const contentWidth = useContentWidth();
  const slot = contentWidth + 2 * Space.gutter;
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - SURROUNDINGS;
  const fitted = Math.floor((room * PAGE_WIDTH) / PAGE_HEIGHT);
  const width = Math.min(contentWidth, Math.max(LEAST_WIDTH, fitted));

  const strip = useRef<ScrollViewInstance>(null);
  const show = (place: number) => strip.current?.scrollTo({ x: place * slot, animated: false });
  const follow = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const place = Math.round(nativeEvent.contentOffset.x / slot);
    if (PACK_DESIGNS[place]) setIndex(place);
  };

  return (
    <View>
      <View style={styles.stepper}>
        <Stepper index={index} count={PACK_DESIGNS.length} onChange={show} labels={PackText}>
          <Type kind="strong" centred>
            {DesignText[PACK_DESIGNS[index]!].name}
          </Type>
          <Type kind="small" tone="secondary">
            {PackText.position(index + 1, PACK_DESIGNS.length)}
          </Type>
        </Stepper>
      </View>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={follow}
        onContentSizeChange={() => show(index)}
        style={styles.strip}
      >
        {PACK_DESIGNS.map((design, place) => (
          <View key={design} style={[styles.slot, { width: slot }]}>
            <View accessible role="img" aria-label={PackText.sample(DesignText[design].name)}>
              <IssueCover
                edition={edition}
                patient={place !== first}
                design={design}
                width={width}
              />
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  // The arrows line up with the sheet's edges, and their targets reach past them.
  stepper: { marginHorizontal: -Space.md, marginTop: -Space.xs, marginBottom: Space.xs },
  strip: { marginHorizontal: -Space.gutter },
  slot: { alignItems: 'center' },
});
