import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FramedPage } from '@/components/page/framed-page';
import { useContentWidth } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { PlaceText } from '@/constants/strings/articles';
import { Space } from '@/constants/theme';
import { usePaperPlace } from '@/hooks/articles/use-paper-place';
import { useSettled } from '@/hooks/articles/use-settled';
import type { Manuscript } from '@/types/drafts';

const MINIATURE_WIDTH = 104;
/** The page is set only in a pause, so typing never waits for it. */
const PAUSE_MS = 450;

type Props = { manuscript: Manuscript };

const Miniature = memo(({ manuscript }: Props) => {
  const place = usePaperPlace(manuscript);
  const fullWidth = useContentWidth();
  const [open, setOpen] = useState(false);
  if (!place) return null;

  const where = PlaceText.where(place.index + 1, place.issueNumber);
  const page = { page: place.page, markedArticleId: manuscript.articleId };
  const preview = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <Touch onPress={preview} style={styles.row}>
        <FramedPage {...page} width={MINIATURE_WIDTH} />
        <View style={styles.words}>
          <Type kind="label" tone="accent">
            {PlaceText.label}
          </Type>
          <Type kind="aside" tone="secondary">
            {where}
          </Type>
          <Type kind="strong">{PlaceText.preview}</Type>
        </View>
      </Touch>
      {open && (
        <Sheet title={PlaceText.label} onClose={() => setOpen(false)}>
          <FramedPage {...page} width={fullWidth} photoSize="full" />
          <Type kind="aside" tone="secondary" centred>
            {where} {PlaceText.mayMove}
          </Type>
        </Sheet>
      )}
    </>
  );
});
Miniature.displayName = 'Miniature';

/** The week's page in miniature, with the article that is being written marked on it. */
export const PaperPlace = ({ manuscript }: Props) => {
  const settled = useSettled(manuscript, PAUSE_MS);
  return settled && <Miniature manuscript={settled} />;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Space.lg },
  words: { flexGrow: 1, flexBasis: 150, gap: Space.xs },
});
