import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: a button unless given another role, and dimmed while pressed. */
export const Touch = ({ style, ...rest }: Props) => (
  <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
