import { StyleSheet, Text } from 'react-native';

import type { LineTextProps } from '@/components/page/page-line';

export const LineText = ({ style, text, spans }: LineTextProps) => (
  <Text allowFontScaling={false} style={[styles.line, style]}>
    {text}
    {spans?.map((span, index) => (
      <Text key={index} style={{ color: span.color }}>
        {span.text}
      </Text>
    ))}
  </Text>
);

const styles = StyleSheet.create({
  line: { includeFontPadding: false },
});
