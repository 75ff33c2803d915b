import { router, useLocalSearchParams } from 'expo-router';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { ArticleActions } from '@/components/articles/article-actions';
import { ArticleBody } from '@/components/articles/article-body';
import { DraftLabel } from '@/components/articles/draft-label';
import { FailedDraft } from '@/components/articles/failed-draft';
import { MissingArticle } from '@/components/articles/missing-article';
import { Button } from '@/components/ui/button';
import { Rule } from '@/components/ui/rule';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Type } from '@/components/ui/type';
import { DetailText, DraftText } from '@/constants/strings/articles';
import { Color, Size, Space } from '@/constants/theme';
import { useArticle } from '@/hooks/articles/use-article';
import { useRefresh } from '@/hooks/use-refresh';
import type { Draft } from '@/types/drafts';

const DraftNews = ({ draft }: { draft: Draft }) => (
  <View style={styles.news}>
    <DraftLabel draft={draft} />
    {draft.failure ? <FailedDraft draft={draft} /> : <Type>{DraftText.safe}</Type>}
  </View>
);

export const ArticleScreen = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { entry, isGone, query, queryKey } = useArticle(id);
  const refresh = useRefresh(queryKey);

  return (
    <Screen>
      <ScreenHeader title={DetailText.title} />
      {entry ? (
        <ScrollView
          tabIndex={0}
          refreshControl={<RefreshControl {...refresh} />}
          contentContainerStyle={styles.content}
        >
          <Rule weight="thick" />
          {entry.draft && <DraftNews draft={entry.draft} />}
          <ArticleBody article={entry.article} />
          {!entry.draft && (
            <Button
              look="plain"
              icon="paper"
              label={DetailText.inIssue}
              onPress={() => router.dismissTo(`/issues/${entry.article.weekStart}`)}
              style={styles.issueLink}
            />
          )}
        </ScrollView>
      ) : (
        <MissingArticle isGone={isGone} query={query} />
      )}
      {entry && !entry.draft?.failure && <ArticleActions article={entry.article} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: Space.lg, paddingHorizontal: Space.gutter, paddingBottom: Space.xl },
  issueLink: { alignSelf: 'flex-start' },
  news: {
    paddingBottom: Space.lg,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.divider,
  },
});
