import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';

import { IssueCover } from '@/components/issues/issue-cover';
import { PackSheet } from '@/components/purchases/pack-sheet';
import { Icon } from '@/components/ui/icon';
import { useContentWidth } from '@/components/ui/screen';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { DesignText, PickerText } from '@/constants/strings/viewer';
import { Color, Size, Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { Feel } from '@/lib/haptics';
import { isLocked } from '@/lib/purchases/ownership';
import { DESIGN_IDS, type DesignId, type Edition } from '@/types/issues';

const THUMBNAIL_WIDTH = 66;

type Props = {
  edition: Edition;
  value: DesignId;
  /** Never called with a locked design: that opens the pack, and is called once it is bought. */
  onPick: (design: DesignId) => void;
  /** Holds the thumbnails back while something that matters more is being drawn. */
  waiting?: boolean;
};

/** An edition's front page in every design. Put it between gutters: it scrolls out over them. */
export const DesignPicker = ({ edition, value, onPick, waiting }: Props) => {
  const { family } = useFamily();
  const [wanted, setWanted] = useState<DesignId | null>(null);

  const strip = useRef<ScrollViewInstance>(null);
  const stripWidth = useContentWidth();
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const overhang = layout.x + layout.width - stripWidth;
    if (overhang > 0) strip.current?.scrollTo({ x: overhang, animated: false });
  };

  const pick = (design: DesignId) => {
    setWanted(null);
    Feel.chose();
    onPick(design);
  };

  return (
    <View style={styles.bleed}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        <View role="radiogroup" aria-label={PickerText.title} style={styles.choices}>
          {DESIGN_IDS.map((design, place) => {
            const { name, short } = DesignText[design];
            const locked = isLocked(design, family);
            const chosen = design === value;
            return (
              <Touch
                key={design}
                role="radio"
                aria-checked={chosen}
                aria-label={locked ? PickerText.locked(name) : name}
                onPress={() => (locked ? setWanted(design) : pick(design))}
                onLayout={chosen ? bringIntoView : undefined}
                style={styles.choice}
              >
                <View aria-hidden style={[styles.frame, chosen && styles.chosen]}>
                  <IssueCover
                    patient
                    width={THUMBNAIL_WIDTH}
                    edition={waiting ? undefined : edition}
                    design={design}
                  />
                </View>
                <View style={styles.caption}>
                  {locked && <Icon name="lock" size={14} />}
                  <Type kind={chosen ? 'smallStrong' : 'small'}>{short}</Type>
                </View>
              </Touch>
            );
          })}
        </View>
      </ScrollView>
      {wanted && (
        <PackSheet
          initialDesign={wanted}
          onClose={() => setWanted(null)}
          onOwned={() => pick(wanted)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -Space.gutter },
  strip: { flexGrow: 1, justifyContent: 'center' },
  choices: { flexDirection: 'row', gap: Space.xs, paddingHorizontal: Space.lg },
  choice: { alignItems: 'center', gap: Space.xs },
  frame: { padding: Size.thickRule, borderWidth: Size.thickRule, borderColor: 'transparent' },
  chosen: { borderColor: Color.text },
  caption: { flexDirection: 'row', alignItems: 'center', gap: Size.thickRule },
});
