import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PigeonWriting } from '@/components/drawings/pigeon-writing';
import { IssueCover } from '@/components/issues/issue-cover';
import { Awaiting } from '@/components/ui/awaiting';
import { Dateline } from '@/components/ui/dateline';
import { Scene } from '@/components/ui/scene';
import { useContentWidth } from '@/components/ui/screen';
import { Touch } from '@/components/ui/touch';
import { HomeText } from '@/constants/strings/issues';
import { PaperText } from '@/constants/strings/paper';
import { Space } from '@/constants/theme';
import { useWeek } from '@/hooks/issues/use-week';
import type { Article } from '@/types/articles';
import type { Day } from '@/types/calendar';

/** At this share of the column, the whole page shows on a common phone without scrolling. */
const COVER_SHARE = 0.82;

const countsOf = (articles: readonly Article[]) => {
  const writers = new Set(articles.map(({ authorId }) => authorId)).size;
  return `${PaperText.articleCount(articles.length)} · ${HomeText.writerCount(writers)}`;
};

export const IssuePreview = ({ weekStart }: { weekStart: Day }) => {
  const { query, edition, design } = useWeek(weekStart);
  const width = Math.round(useContentWidth() * COVER_SHARE);

  if (edition?.articles.length === 0) return <Scene drawing={PigeonWriting} {...HomeText.empty} />;

  const heading = (
    <Dateline start={HomeText.thisIssue} end={edition ? countsOf(edition.articles) : ''} />
  );
  const cover = <IssueCover edition={edition} design={design} width={width} />;
  if (!edition) {
    return (
      <Awaiting query={query}>
        {heading}
        <View style={styles.cover}>{cover}</View>
      </Awaiting>
    );
  }
  return (
    <View>
      {heading}
      <Touch onPress={() => router.navigate(`/issues/${weekStart}`)} style={styles.cover}>
        <View role="img" aria-label={HomeText.openIssue}>
          {cover}
        </View>
      </Touch>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { alignSelf: 'center', marginTop: Space.xs },
});
