import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { ArticleRow } from '@/components/articles/article-row';
import { AwaitingWeek, EmptyWeek } from '@/components/articles/empty-week';
import { PostmarkStamp } from '@/components/articles/postmark-stamp';
import { WeekSwitcher } from '@/components/articles/week-switcher';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListText } from '@/constants/strings/articles';
import { Space } from '@/constants/theme';
import { useDrafts } from '@/hooks/articles/use-drafts';
import { useFamily } from '@/hooks/family/use-family';
import { useToday } from '@/hooks/family/use-today';
import { useWeek } from '@/hooks/issues/use-week';
import { useRefresh } from '@/hooks/use-refresh';
import { dateProblem } from '@/lib/articles/article-form';
import { entriesOf } from '@/lib/articles/drafts';
import { briefTimeLabel } from '@/lib/articles/time-labels';
import { weekOf } from '@/lib/calendar';
import type { Day } from '@/types/calendar';
import type { Entry } from '@/types/drafts';

// Left on, this would hold the list still and hide a new article above its top edge.
const SHOW_NEW_ROWS = { disabled: true };

const WeekList = ({ week, today }: { week: Day; today: Day }) => {
  const { timeZone } = useFamily().family;
  const { query, queryKey } = useWeek(week);
  const refresh = useRefresh(queryKey);
  const thisWeek = weekOf(today);
  const entries = entriesOf(query.data?.articles ?? [], useDrafts() ?? [], { week, thisWeek });
  const header = <View style={styles.notice}>{query.data && <OfflineNotice />}</View>;
  const awaiting = query.data ? null : <AwaitingWeek query={query} />;
  const rowOf = (entry: Entry) => (
    <ArticleRow {...entry} time={briefTimeLabel(entry.article, today, timeZone)} />
  );

  // A list measures its rows in several passes, which an article that was just saved need not await.
  const measured = useDeferredValue(true, false);
  if (!measured && entries[0]?.draft)
    return (
      <>
        {header}
        {rowOf(entries[0])}
      </>
    );

  if (entries.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={styles.filling}
      >
        {header}
        {awaiting ?? <EmptyWeek isThisWeek={week === thisWeek} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={({ article }) => article.id}
      renderItem={({ item }) => rowOf(item)}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      ListHeaderComponent={header}
      ListFooterComponent={awaiting}
      contentContainerStyle={styles.list}
      {...refresh}
    />
  );
};

export const ArticlesScreen = () => {
  const today = useToday();
  const { week: asked = today } = useLocalSearchParams<{ week?: string }>();
  const week = weekOf(dateProblem(asked, today) ? today : asked);
  const thisWeek = weekOf(today);
  // This week goes unnamed, so that the list turns over with it.
  const show = (chosen: Day) =>
    router.setParams({ week: chosen === thisWeek ? undefined : chosen });

  return (
    <Screen>
      <ScreenHeader title={ListText.title} />
      <WeekSwitcher week={week} thisWeek={thisWeek} onChange={show} />
      <WeekList key={week} week={week} today={today} />
      <PostmarkStamp />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: Space.gutter },
  filling: { flexGrow: 1 },
  list: { paddingBottom: Space.xxl },
});
