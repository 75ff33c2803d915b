import { StyleSheet, View } from 'react-native';

import { Color, Size } from '@/constants/theme';

/** `thick` opens a section, `thin` closes a dateline, and `faint` parts the rows of a list. */
export const Rule = ({ weight = 'faint' }: { weight?: keyof typeof styles }) => (
  <View style={styles[weight]} />
);

const styles = StyleSheet.create({
  thick: { height: Size.thickRule, backgroundColor: Color.text },
  thin: { height: Size.thinRule, backgroundColor: Color.text },
  faint: { height: Size.thinRule, backgroundColor: Color.divider },
});
