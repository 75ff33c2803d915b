import { router } from 'expo-router';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { PigeonWriting } from '@/components/drawings/pigeon-writing';
import { HomeMasthead } from '@/components/issues/home-masthead';
import { Awaiting } from '@/components/ui/awaiting';
import { Button } from '@/components/ui/button';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Scene } from '@/components/ui/scene';
import { Screen } from '@/components/ui/screen';
import { HomeText } from '@/constants/strings/issues';
import { Space } from '@/constants/theme';
import { useThisWeek } from '@/hooks/family/use-today';
import { useWeek } from '@/hooks/issues/use-week';
import { useRefresh } from '@/hooks/use-refresh';

export const HomeScreen = () => {
  const { query, queryKey, edition } = useWeek(useThisWeek());
  const refresh = useRefresh(queryKey);

  return (
    <Screen inTabs>
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={styles.content}
      >
        <HomeMasthead />
        <OfflineNotice />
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
        {!edition && <Awaiting query={query} />}
        {edition?.articles.length === 0 && <Scene drawing={PigeonWriting} {...HomeText.empty} />}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Space.gutter, paddingBottom: Space.gutter },
  actions: { gap: Space.md, paddingTop: Space.gutter, paddingBottom: Space.md },
  action: { minHeight: 64 },
});
