import { Pressable, StyleSheet } from 'react-native';

import { frameOf } from '@/components/page/frame';
import { Color } from '@/constants/theme';
import type { Place } from '@/press/page';

type Props = { places: Place[]; scale: number; onPress: (id: string) => void };

/** A button over each article, from which a screen reader hears it whole and in order. */
export const PagePlaces = ({ places, scale, onPress }: Props) =>
  places.map(({ id, box, spoken }) => (
    <Pressable
      key={id}
      role="button"
      aria-label={spoken}
      onPress={() => onPress(id)}
      style={({ pressed }) => [frameOf(box, scale), pressed && styles.pressed]}
    />
  ));

const styles = StyleSheet.create({
  pressed: { backgroundColor: Color.text, opacity: 0.08 },
});
