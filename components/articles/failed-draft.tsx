import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showSavedArticle } from '@/components/articles/postmark-stamp';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorText } from '@/components/ui/error-text';
import { Type } from '@/components/ui/type';
import { DetailText, DraftText } from '@/constants/strings/articles';
import { CommonText } from '@/constants/strings/common';
import { Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { discardDraft, queueAsNew, retryDraft } from '@/lib/articles/draft-queue';
import { isStranded } from '@/lib/articles/drafts';
import type { Draft, Writer } from '@/types/drafts';

const sendAsNew = (writer: Writer, { article }: Draft) =>
  queueAsNew(writer, article).then(showSavedArticle);

/** Why a draft failed, and what its writer can do about it. Nothing for one that has not. */
export const FailedDraft = ({ draft }: { draft: Draft }) => {
  const writer = useFamily();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (act: (writer: Writer, draft: Draft) => Promise<unknown>) => act(writer, draft),
    onMutate: () => setAsking(false),
  });
  if (!draft.failure) return null;

  const stranded = isStranded(draft);

  return (
    <View style={styles.block}>
      <Type tone="error">{DraftText.failure[draft.failure]}</Type>
      {isError && <ErrorText message={DraftText.notStored} />}
      <View style={styles.choices}>
        <Button
          look="outline"
          compact
          label={stranded ? DraftText.sendAsNew : CommonText.retry}
          disabled={isPending}
          onPress={() => mutate(stranded ? sendAsNew : retryDraft)}
          style={styles.retry}
        />
        {draft.intent === 'delete' ? (
          <Button look="plain" label={DraftText.keep} onPress={() => mutate(discardDraft)} />
        ) : (
          <>
            <Button
              look="plain"
              label={DetailText.edit}
              onPress={() => router.navigate(`/write?id=${draft.article.id}`)}
            />
            <Button look="plain" label={DraftText.discard} onPress={() => setAsking(true)} />
          </>
        )}
      </View>
      {asking && (
        <ConfirmSheet
          {...DraftText.confirmDiscard}
          onConfirm={() => mutate(discardDraft)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: Space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Space.lg },
  retry: { paddingHorizontal: Space.xl },
});
