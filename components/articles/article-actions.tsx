import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { goBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toasts';
import { DetailText, DraftText } from '@/constants/strings/articles';
import { Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { queueDelete } from '@/lib/articles/draft-queue';
import { isOnline } from '@/lib/connection';
import type { Article } from '@/types/articles';

/** Edit and Delete for the author, Delete for the editor, and nothing for anyone else. */
export const ArticleActions = ({ article }: { article: Article }) => {
  const writer = useFamily();
  const [asking, setAsking] = useState(false);
  const deleting = useMutation({
    mutationFn: () => queueDelete(writer, article),
    onMutate: () => setAsking(false),
    onError: () => showToast(DraftText.notStored),
    onSuccess: () => {
      showToast(DetailText.deleted[isOnline() ? 'online' : 'offline']);
      goBack();
    },
  });

  const isAuthor = article.authorId === writer.me.id;
  if (!isAuthor && !writer.isEditor) return null;
  return (
    <View style={styles.bar}>
      {isAuthor && (
        <Button
          look="outline"
          compact
          icon="pencil"
          label={DetailText.edit}
          onPress={() => router.navigate(`/write?id=${article.id}`)}
          style={styles.action}
        />
      )}
      <Button
        look="danger"
        compact
        icon="bin"
        label={DetailText.delete}
        onPress={() => setAsking(true)}
        style={isAuthor && styles.action}
      />
      {asking && (
        <ConfirmSheet
          {...DetailText.confirmDelete}
          onConfirm={deleting.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: Space.md,
    paddingHorizontal: Space.gutter,
    paddingVertical: Space.md,
  },
  action: { flexGrow: 1, paddingHorizontal: Space.sm },
});
