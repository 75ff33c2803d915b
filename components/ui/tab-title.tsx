import { StyleSheet, View } from 'react-native';

import { Rule } from '@/components/ui/rule';
import { Type } from '@/components/ui/type';
import { Space } from '@/constants/theme';

export const TabTitle = ({ title }: { title: string }) => (
  <View style={styles.block}>
    <Type kind="display" role="heading">
      {title}
    </Type>
    <Rule weight="thick" />
  </View>
);

const styles = StyleSheet.create({
  block: { gap: Space.md, paddingTop: Space.xl, paddingHorizontal: Space.gutter },
});
