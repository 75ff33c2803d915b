import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { Color } from '@/constants/theme';
import { TypeScale, type TypeKind, type TypeStyle } from '@/constants/type-scale';
import { TEXT_SCALE } from '@/lib/text-scale';

export type Tone = keyof typeof tones;

type Props = TextProps & { kind?: TypeKind; tone?: Tone; centred?: boolean };

/** All text on screens. */
export const Type = ({ kind = 'body', tone = 'text', centred, style, ...rest }: Props) => (
  <Text
    maxFontSizeMultiplier={TypeScale[kind].maxScale}
    style={[typeStyles[kind], tones[tone], centred && styles.centred, style]}
    {...rest}
  />
);

const styleOf = ({ face, size, leading, tracking, capitals, maxScale }: TypeStyle): TextStyle => {
  const scale = Math.min(TEXT_SCALE, maxScale);
  return {
    // Phones fall back to a system font for other scripts without being told.
    fontFamily: Platform.OS === 'web' ? `${face}, system-ui` : face,
    fontSize: size * scale,
    lineHeight: leading * scale,
    letterSpacing: tracking,
    textTransform: capitals ? 'uppercase' : 'none',
  };
};

export const typeStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(TypeScale).map(([kind, type]) => [kind, styleOf(type)])),
) as Record<TypeKind, TextStyle>;

const tones = StyleSheet.create({
  text: { color: Color.text },
  secondary: { color: Color.textSecondary },
  accent: { color: Color.accent },
  error: { color: Color.error },
  reversed: { color: Color.sheet },
});

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
