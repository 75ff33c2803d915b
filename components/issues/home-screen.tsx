import { router } from 'expo-router';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { DraftsNotice } from '@/components/articles/drafts-notice';
import { HomeMasthead } from '@/components/issues/home-masthead';
import { IssuePreview } from '@/components/issues/issue-preview';
import { ReadyNotice } from '@/components/issues/ready-notice';
import { Button } from '@/components/ui/button';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Screen } from '@/components/ui/screen';
import { HomeText } from '@/constants/strings/issues';
import { Space } from '@/constants/theme';
import { useThisWeek } from '@/hooks/family/use-today';
import { useHeadStart } from '@/hooks/issues/use-head-start';
import { LAST_ISSUE_KEY } from '@/hooks/issues/use-ready-issue';
import { useWeek } from '@/hooks/issues/use-week';
import { useRefresh } from '@/hooks/use-refresh';

export const HomeScreen = () => {
  const thisWeek = useThisWeek();
  const { queryKey } = useWeek(thisWeek);
  useHeadStart();
  const refresh = useRefresh(queryKey, LAST_ISSUE_KEY);

  return (
    <Screen inTabs>
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={styles.content}
      >
        <HomeMasthead />
        <OfflineNotice />
        <DraftsNotice />
        <ReadyNotice />
        <View style={styles.actions}>
          <Button
            icon="pencil"
            label={HomeText.send}
            onPress={() => router.navigate('/write')}
            style={styles.action}
          />
          <Button
            look="outline"
            icon="paper"
            label={HomeText.everyone}
            onPress={() => router.navigate('/articles')}
            style={styles.action}
          />
        </View>
        <IssuePreview weekStart={thisWeek} />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Space.gutter, paddingBottom: Space.gutter },
  actions: { gap: Space.md, paddingTop: Space.gutter, paddingBottom: Space.md },
  action: { minHeight: 64 },
});
