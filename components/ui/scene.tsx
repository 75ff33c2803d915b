import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/ui/type';
import { Space } from '@/constants/theme';
import { useDrawingWidth } from '@/hooks/use-drawing-width';

/** On a short screen the drawing gives way to the words. */
const DRAWING_WIDTH = { full: 180, least: 72 };

type Props = {
  drawing: ComponentType<{ width: number }>;
  title: string;
  body: string;
  children?: ReactNode;
};

/** A drawing and a few words where there is nothing else to show, then what to do about it. */
export const Scene = ({ drawing: Drawing, title, body, children }: Props) => {
  const width = Math.max(DRAWING_WIDTH.least, useDrawingWidth(DRAWING_WIDTH.full));
  return (
    <View style={styles.scene}>
      <Drawing width={width} />
      <View style={styles.words}>
        <Type kind="title" role="heading" aria-level={2} centred>
          {title}
        </Type>
        <Type kind="aside" tone="secondary" centred>
          {body}
        </Type>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.lg,
    padding: Space.gutter,
  },
  words: { gap: Space.sm, maxWidth: '100%' },
});
