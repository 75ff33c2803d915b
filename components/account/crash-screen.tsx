import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PigeonLost } from '@/components/drawings/pigeon-lost';
import { Button } from '@/components/ui/button';
import { Scene } from '@/components/ui/scene';
import { Screen } from '@/components/ui/screen';
import { CrashText } from '@/constants/strings/account';
import { queryClient } from '@/hooks/query-client';
import { storeQueries } from '@/hooks/stored-queries';
import { reportCrash } from '@/lib/account/crash-reports';
import { isOnline } from '@/lib/connection';

/** If something cached caused the crash, it would do so at every launch, ahead of any refetch. */
const dropCachedQueries = () => {
  const stopStoring = storeQueries();
  queryClient.clear();
  stopStoring();
};

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps) => {
  useEffect(() => reportCrash(error), [error]);

  const startAgain = () => {
    if (isOnline()) dropCachedQueries();
    void retry();
  };

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Scene drawing={PigeonLost} title={CrashText.title} body={CrashText.body}>
          <Button icon="again" label={CrashText.action} onPress={startAgain} />
        </Scene>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
