import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PigeonLost } from '@/components/drawings/pigeon-lost';
import { Awaiting } from '@/components/ui/awaiting';
import { Blank } from '@/components/ui/blank';
import { Button } from '@/components/ui/button';
import { Scene } from '@/components/ui/scene';
import { DetailText } from '@/constants/strings/articles';
import { HomeText } from '@/constants/strings/issues';
import { Space } from '@/constants/theme';

type Props = { isGone: boolean; query: ComponentProps<typeof Awaiting>['query'] };

/** Stands in for an article that is on its way, out of reach or deleted. */
export const MissingArticle = ({ isGone, query }: Props) => (
  <ScrollView contentContainerStyle={styles.content}>
    {isGone ? (
      <Scene drawing={PigeonLost} {...DetailText.gone}>
        <Button
          look="outline"
          label={HomeText.everyone}
          onPress={() => router.dismissTo('/articles')}
        />
      </Scene>
    ) : (
      <Awaiting query={query}>
        <View style={styles.outline}>
          <Blank width="80%" height={30} />
          <Blank width="50%" />
          <Blank width="100%" height={220} />
          <Blank width="100%" />
          <Blank width="70%" />
        </View>
      </Awaiting>
    )}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  outline: { gap: Space.lg, padding: Space.gutter },
});
