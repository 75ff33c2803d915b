import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportStage } from '@/components/issues/sharing/export-stage';
import { QualityChoice, type Quality } from '@/components/issues/sharing/quality-choice';
import { ShareOptions } from '@/components/issues/sharing/share-options';
import { ShareSheet } from '@/components/issues/sharing/share-sheet';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toasts';
import { ShareWidth } from '@/constants/limits';
import { ShareText } from '@/constants/strings/viewer';
import { Size, Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { useSharing } from '@/hooks/issues/use-sharing';
import { useLargeText } from '@/hooks/use-large-text';
import type { Selection } from '@/lib/issues/export';
import type { TypesetIssue } from '@/lib/issues/typeset';
import type { Edition } from '@/types/issues';

type Props = { edition: Edition; issue: TypesetIssue; index: number };

/** "Share as image" sends a one-page issue in one tap. Everything else goes through a sheet. */
export const ShareBar = ({ edition, issue, index }: Props) => {
  const { planActive } = useFamily().family;
  const [wantedQuality, setQuality] = useState<Quality>('high');
  const quality = planActive ? wantedQuality : 'standard';

  const [opened, setOpened] = useState(false);
  const { sharing, start, send, cancel } = useSharing((downloaded) => {
    setOpened(false);
    if (downloaded) showToast(ShareText.saved);
  });
  const share = (selection: Selection) =>
    start({ edition, issue, selection, pixelWidth: ShareWidth[quality] });
  const close = () => {
    cancel();
    setOpened(false);
  };
  const largeText = useLargeText();
  // The options then need a button of their own, which large text leaves no room for.
  const oneTap = issue.pageCount === 1 && !largeText;
  const sheetShows = opened || sharing?.step === 'ready' || sharing?.step === 'stopped';

  return (
    <View>
      <View style={styles.bar}>
        <Button
          icon={largeText ? undefined : 'share'}
          label={ShareText.asImage}
          busy={sharing !== null && !sheetShows}
          onPress={() => (oneTap ? share(0) : setOpened(true))}
          style={styles.main}
        />
        {oneTap && (
          <Button
            look="outline"
            compact
            label={ShareText.options}
            spokenLabel={ShareText.title}
            onPress={() => setOpened(true)}
            style={styles.options}
          />
        )}
      </View>
      {sharing?.step === 'drawing' && <ExportStage drawing={sharing} />}
      {sheetShows && (
        <ShareSheet
          sharing={sharing}
          onSend={send}
          onRetry={(order) => {
            setOpened(true);
            void start(order);
          }}
          onClose={close}
        >
          <QualityChoice value={quality} onChange={setQuality} />
          <ShareOptions index={index} pageCount={issue.pageCount} onSelect={share} />
        </ShareSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: Space.sm,
    paddingHorizontal: Space.gutter,
    paddingVertical: Space.md,
  },
  main: { flex: 1, paddingHorizontal: Space.md },
  options: { minHeight: Size.button },
});
