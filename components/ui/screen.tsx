import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Color, Size, Space } from '@/constants/theme';

type Props = {
  children: ReactNode;
  /** The tab bar already keeps a tab's screen clear of the home indicator. */
  inTabs?: boolean;
};

/** The paper ground and centred column of every screen. Children add their own gutters. */
export const Screen = ({ children, inTabs }: Props) => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.ground, { paddingTop: top, paddingBottom: inTabs ? 0 : bottom }]}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
};

/** The width between a screen's gutters, known before the first layout. */
export const useContentWidth = () =>
  Math.min(useWindowDimensions().width, Size.column) - 2 * Space.gutter;

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: Color.background },
  column: { flex: 1, width: '100%', maxWidth: Size.column },
});
