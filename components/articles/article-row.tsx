import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArticlePhoto } from '@/components/articles/article-photo';
import { DraftLabel } from '@/components/articles/draft-label';
import { FailedDraft } from '@/components/articles/failed-draft';
import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { PaperText } from '@/constants/strings/paper';
import { Color, Size, Space } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';
import { shortDayLabel } from '@/lib/articles/time-labels';
import { headlineOf } from '@/press/copy/headline';
import type { Entry } from '@/types/drafts';

const THUMBNAIL = 96;

const Kicker = ({ article: { event, writtenOn }, draft }: Entry) => {
  if (draft) return <DraftLabel draft={draft} />;
  if (!event) return null;
  return (
    <Type kind="label" tone="secondary">
      {PaperText.category[event.category]} · {shortDayLabel(event.date, writtenOn)}
    </Type>
  );
};

const Row = ({ article, draft, time }: Entry & { time: string }) => {
  const stacked = useLargeText();
  return (
    <View style={styles.row}>
      <Touch
        onPress={() => router.navigate(`/articles/${article.id}`)}
        style={[styles.summary, stacked && styles.stacked]}
      >
        <View style={[styles.words, !stacked && styles.beside]}>
          <Kicker article={article} draft={draft} />
          <Type kind="title">{headlineOf(article)}</Type>
          <Type kind="excerpt" numberOfLines={2}>
            {article.body.replace(/\s*\n\s*/g, ' ')}
          </Type>
          <Type kind="label" tone="secondary" style={styles.byline}>
            {article.authorName}&nbsp;· {time.replaceAll(' ', '\u00a0')}
          </Type>
        </View>
        {article.photo && (
          <View style={[styles.frame, stacked ? styles.banner : styles.thumbnail]}>
            <Icon name="picture" color={Color.fieldLine} />
            <ArticlePhoto photo={article.photo} size="small" style={styles.photo} />
          </View>
        )}
      </Touch>
      {/* The list recycles rows, and the key stops one draft's open question passing to another. */}
      {draft && <FailedDraft key={article.id} draft={draft} />}
    </View>
  );
};

export const ArticleRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    gap: Space.md,
    marginHorizontal: Space.gutter,
    paddingVertical: Space.lg,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.divider,
  },
  summary: { flexDirection: 'row', gap: Space.md },
  stacked: { flexDirection: 'column-reverse' },
  words: { gap: 2 },
  beside: { flex: 1 },
  byline: { marginTop: Space.xs },
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: Color.wash },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL },
  banner: { width: '100%', aspectRatio: 2 },
});
