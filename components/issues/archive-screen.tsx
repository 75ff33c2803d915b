import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { PigeonArchive } from '@/components/drawings/pigeon-archive';
import { ArchiveRow, BlankArchiveRow } from '@/components/issues/archive-row';
import { Awaiting } from '@/components/ui/awaiting';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Scene } from '@/components/ui/scene';
import { Screen } from '@/components/ui/screen';
import { TabTitle } from '@/components/ui/tab-title';
import { Type } from '@/components/ui/type';
import { ArchiveText } from '@/constants/strings/issues';
import { Space } from '@/constants/theme';
import { useArchive } from '@/hooks/issues/use-archive';
import { LAST_ISSUE_KEY, useReadyIssue } from '@/hooks/issues/use-ready-issue';
import { useRefresh } from '@/hooks/use-refresh';
import { daysAfter } from '@/lib/calendar';
import { monthLabel } from '@/press/copy/dates';
import type { Day } from '@/types/calendar';

/** An issue is filed under the month in which it closed. */
const monthOf = (weekStart?: Day) => weekStart && monthLabel(daysAfter(weekStart, 6));

export const ArchiveScreen = () => {
  const { query, queryKey, weeks } = useArchive();
  const readyWeek = useReadyIssue()?.weekStart;
  const refresh = useRefresh(queryKey, LAST_ISSUE_KEY);

  const more = (
    <Awaiting query={query}>
      <BlankArchiveRow />
      <BlankArchiveRow />
    </Awaiting>
  );

  return (
    <Screen inTabs>
      <TabTitle title={ArchiveText.title} />
      <FlashList
        {...refresh}
        tabIndex={0}
        data={weeks}
        keyExtractor={(week) => week}
        renderItem={({ item: week, index }) => (
          <>
            {monthOf(week) !== monthOf(weeks?.[index - 1]) && (
              <Type kind="label" role="heading" aria-level={2} style={styles.month}>
                {monthOf(week)}
              </Type>
            )}
            <ArchiveRow weekStart={week} newest={index === 0} ready={week === readyWeek} />
          </>
        )}
        ListHeaderComponent={OfflineNotice}
        ListEmptyComponent={weeks ? <Scene drawing={PigeonArchive} {...ArchiveText.empty} /> : more}
        ListFooterComponent={query.hasNextPage ? more : null}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        onEndReachedThreshold={0.5}
        // A newly closed issue appears at the top, in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: Space.gutter, paddingBottom: Space.gutter },
  month: { paddingTop: Space.lg },
});
