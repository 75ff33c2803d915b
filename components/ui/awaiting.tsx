import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PigeonFlying } from '@/components/drawings/pigeon-flying';
import { PigeonLost } from '@/components/drawings/pigeon-lost';
import { PigeonOffline } from '@/components/drawings/pigeon-offline';
import { Button } from '@/components/ui/button';
import { Scene } from '@/components/ui/scene';
import { CommonText } from '@/constants/strings/common';
import { messageOf } from '@/lib/failure';

type Props = {
  query: Pick<UseQueryResult, 'fetchStatus' | 'error'> & { refetch: () => unknown };
  /** An outline of what is loading. The pigeon flies in when there is none. */
  children?: ReactNode;
};

/** Stands in for a query's data until there is some: loading, offline or failed. */
export const Awaiting = ({ query, children }: Props) => {
  if (query.fetchStatus === 'paused') {
    return (
      <Scene
        drawing={PigeonOffline}
        title={CommonText.offline.title}
        body={CommonText.offline.body}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <Scene drawing={PigeonLost} title={CommonText.failedTitle} body={messageOf(query.error)}>
        <Button look="outline" icon="again" label={CommonText.retry} onPress={query.refetch} />
      </Scene>
    );
  }
  return (
    <View
      role="progressbar"
      accessible
      aria-label={CommonText.loading}
      style={!children && styles.centre}
    >
      {children ?? <PigeonFlying width={140} />}
    </View>
  );
};

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
