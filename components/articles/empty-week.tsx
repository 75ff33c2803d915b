import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { PigeonResting } from '@/components/drawings/pigeon-resting';
import { PigeonWriting } from '@/components/drawings/pigeon-writing';
import { Awaiting } from '@/components/ui/awaiting';
import { Blank } from '@/components/ui/blank';
import { Button } from '@/components/ui/button';
import { Scene } from '@/components/ui/scene';
import { ListText } from '@/constants/strings/articles';
import { HomeText } from '@/constants/strings/issues';
import { Space } from '@/constants/theme';

export const EmptyWeek = ({ isThisWeek }: { isThisWeek: boolean }) =>
  isThisWeek ? (
    <Scene drawing={PigeonWriting} {...HomeText.empty}>
      <Button icon="pencil" label={HomeText.send} onPress={() => router.navigate('/write')} />
    </Scene>
  ) : (
    <Scene drawing={PigeonResting} {...ListText.quiet} />
  );

export const AwaitingWeek = ({ query }: Pick<ComponentProps<typeof Awaiting>, 'query'>) => (
  <Awaiting query={query}>
    {[1, 2, 3, 4].map((row) => (
      <View key={row} style={styles.row}>
        <View style={styles.lines}>
          <Blank width="75%" height={20} />
          <Blank width="100%" />
          <Blank width="90%" />
          <Blank width="40%" height={10} />
        </View>
        <Blank width={96} height={96} />
      </View>
    ))}
  </Awaiting>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: Space.md,
    paddingHorizontal: Space.gutter,
    paddingVertical: Space.lg,
  },
  lines: { flex: 1, gap: Space.md },
});
