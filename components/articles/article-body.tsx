import { StyleSheet, View } from 'react-native';

import { ArticlePhoto } from '@/components/articles/article-photo';
import { Button } from '@/components/ui/button';
import { Rule } from '@/components/ui/rule';
import { useContentWidth } from '@/components/ui/screen';
import { Type } from '@/components/ui/type';
import { ComposerText, DetailText, PhotoText } from '@/constants/strings/articles';
import { CommonText } from '@/constants/strings/common';
import { PaperText } from '@/constants/strings/paper';
import { Color, Size, Space } from '@/constants/theme';
import { usePhoto } from '@/hooks/articles/use-photo';
import { useFamily } from '@/hooks/family/use-family';
import { useToday } from '@/hooks/family/use-today';
import { fitPhoto } from '@/lib/articles/photo-fit';
import { fullDayLabel, fullTimeLabel } from '@/lib/articles/time-labels';
import { headlineOf } from '@/press/copy/headline';
import type { Article, ArticleEvent, Photo } from '@/types/articles';

/** Height over width. An ordinary portrait fills the column, and anything taller is narrowed. */
const TALLEST = 4 / 3;

const WholePhoto = ({ photo, label }: { photo: Photo; label: string }) => {
  const width = useContentWidth();
  const size = fitPhoto(photo, width, width * TALLEST);
  // The small copy shows first, and is all there is of a photo that was never opened while online.
  const copies = [usePhoto(photo, 'small'), usePhoto(photo, 'full')];
  if (copies.every(({ failed }) => failed)) {
    return (
      <View style={styles.noPhoto}>
        <Type tone="secondary" centred>
          {PhotoText.unavailable}
        </Type>
        <Button
          look="plain"
          icon="again"
          label={CommonText.retry}
          onPress={() => copies.forEach(({ retry }) => retry())}
        />
      </View>
    );
  }
  return <ArticlePhoto photo={photo} size="full" label={label} style={[styles.photo, size]} />;
};

const EventFacts = ({ event }: { event: ArticleEvent }) => {
  const facts = [
    [ComposerText.category, PaperText.category[event.category]],
    [ComposerText.date, fullDayLabel(event.date, useToday())],
    [ComposerText.recorder, event.recorderName ?? PaperText.formerMember],
  ];
  return (
    <View>
      <Rule weight="thin" />
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Type kind="label" tone="secondary">
            {label}
          </Type>
          <Type kind="strong" style={styles.value}>
            {value}
          </Type>
        </View>
      ))}
    </View>
  );
};

/** An article set for reading. */
export const ArticleBody = ({ article }: { article: Article }) => {
  const { timeZone } = useFamily().family;
  const { authorName, photo, body, event } = article;
  return (
    <>
      <View style={styles.head}>
        <Type kind="headline" role="heading" aria-level={2} selectable>
          {headlineOf(article)}
        </Type>
        <View>
          <Type kind="strong">{DetailText.by(authorName)}</Type>
          <Type tone="secondary">{fullTimeLabel(article, useToday(), timeZone)}</Type>
        </View>
      </View>
      {photo ? <WholePhoto photo={photo} label={PhotoText.by(authorName)} /> : <Rule />}
      <Type kind="reading" selectable>
        {body}
      </Type>
      {event && <EventFacts event={event} />}
    </>
  );
};

const styles = StyleSheet.create({
  head: { gap: Space.sm },
  photo: { alignSelf: 'center' },
  noPhoto: { alignItems: 'center', padding: Space.xxl, backgroundColor: Color.wash },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Space.lg,
    paddingVertical: Space.sm,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.divider,
  },
  value: { maxWidth: '100%' },
});
