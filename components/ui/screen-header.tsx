import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { Size, Space } from '@/constants/theme';

/** A screen that was opened from a link has nothing behind it, so it leads Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

type Props = { title: string; exit?: 'back' | 'close'; onExit?: () => void; children?: ReactNode };

/** The way out, the title, and any control of the screen's own at the far end. */
export const ScreenHeader = ({ title, exit = 'back', onExit = goBack, children }: Props) => (
  <View style={styles.header}>
    <IconButton icon={exit} label={CommonText[exit]} onPress={onExit} />
    <Type kind="title" role="heading" style={styles.title}>
      {title}
    </Type>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: Size.row + Space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Space.sm,
    paddingRight: Space.gutter,
  },
  title: { flex: 1 },
});
