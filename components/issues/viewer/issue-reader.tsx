import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DesignPicker } from '@/components/issues/design-picker';
import { ShareBar } from '@/components/issues/sharing/share-bar';
import { DesignButton } from '@/components/issues/viewer/design-button';
import { PageStage } from '@/components/issues/viewer/page-stage';
import { Stepper } from '@/components/ui/stepper';
import { showToast } from '@/components/ui/toasts';
import { Type } from '@/components/ui/type';
import { PaperText } from '@/constants/strings/paper';
import { ViewerText } from '@/constants/strings/viewer';
import { Size, Space } from '@/constants/theme';
import { useIssueDesign } from '@/hooks/issues/use-issue-design';
import { usePlace } from '@/hooks/issues/use-place';
import { useViewerRoom } from '@/hooks/issues/use-viewer-room';
import { messageOf } from '@/lib/failure';
import { typeset } from '@/lib/issues/typeset';
import type { Edition, Issue } from '@/types/issues';

type Props = { issue: Issue; edition: Edition; largePrint: boolean; readOnly: boolean };

/** An issue's pages, with the controls under them. */
export const IssueReader = ({ issue, edition, largePrint, readOnly }: Props) => {
  const { design, pick, isPrivate } = useIssueDesign(issue, (error) => showToast(messageOf(error)));
  const pages = useMemo(() => typeset(edition, design, largePrint), [edition, design, largePrint]);
  const [index, turnTo] = usePlace(pages, edition);
  const [frontDrawn, setFrontDrawn] = useState(false);
  const { short } = useViewerRoom();
  const picker = { edition, value: design, onPick: pick };
  const note = isPrivate && (
    <Type kind="small" tone="accent" centred>
      {ViewerText.onlyYou}
    </Type>
  );

  return (
    <>
      <PageStage issue={pages} index={index} onTurn={turnTo} onDrawn={() => setFrontDrawn(true)} />
      <View style={styles.under}>
        <View style={styles.stepper}>
          <Stepper index={index} count={pages.pageCount} onChange={turnTo} labels={ViewerText}>
            <Type kind="label" tone="secondary" centred>
              {PaperText.pageOf(index + 1, pages.pageCount)}
            </Type>
            {!short && note}
          </Stepper>
        </View>
        {!readOnly && short && <DesignButton {...picker} />}
      </View>
      {short && note}
      {!readOnly && !short && (
        <View style={styles.picker}>
          <DesignPicker {...picker} waiting={!frontDrawn} />
        </View>
      )}
      <ShareBar edition={edition} issue={pages} index={index} />
    </>
  );
};

const styles = StyleSheet.create({
  under: {
    minHeight: Size.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: Space.sm,
  },
  stepper: { flex: 1 },
  picker: { paddingHorizontal: Space.gutter },
});
