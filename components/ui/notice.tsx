import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { Type, type Tone } from '@/components/ui/type';
import { Color, Size, Space } from '@/constants/theme';

type Props = { label: string; message: string; tone?: Tone; onPress?: () => void };

/** A line of news on a ruled band. With `onPress`, the whole band leads somewhere. */
export const Notice = ({ label, message, tone = 'accent', onPress }: Props) => {
  const words = (
    <View style={styles.words}>
      <Type kind="label" tone={tone}>
        {label}
      </Type>
      <Type kind={onPress ? 'strong' : 'body'}>{message}</Type>
    </View>
  );
  return onPress ? (
    <Touch onPress={onPress} style={styles.band}>
      {words}
      <Icon name="forward" size={20} />
    </Touch>
  ) : (
    <View role="status" style={styles.band}>
      {words}
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    minHeight: Size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingVertical: Space.md,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.divider,
  },
  words: { flex: 1 },
});
