import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { Color, Size, Space } from '@/constants/theme';
import { useEntrance } from '@/hooks/use-entrance';

const RISE = 80;

/** How a sheet that is opened from inside another tells that one that it is covered. */
const CoverContext = createContext<(covered: boolean) => void>(() => {});

type Props = {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** The sheet's buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode;
};

/** A panel over the foot of the screen, open for as long as it is mounted. Toasts show behind it. */
export const Sheet = ({ title, onClose, children, footer }: Props) => {
  const { top, bottom } = useSafeAreaInsets();
  const entered = useEntrance();
  const translateY = entered.interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] });

  const [covered, setCovered] = useState(false);
  const coverParent = use(CoverContext);
  useEffect(() => {
    coverParent(true);
    return () => coverParent(false);
  }, [coverParent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, { opacity: entered }]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + Space.md }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.header}>
            <Type kind="title" role="heading" style={styles.title}>
              {title}
            </Type>
            <IconButton icon="close" label={CommonText.close} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            tabIndex={0}
            contentContainerStyle={styles.section}
          >
            <CoverContext value={setCovered}>{children}</CoverContext>
          </ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: Color.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: Size.column,
    borderTopLeftRadius: Space.gutter,
    borderTopRightRadius: Space.gutter,
    backgroundColor: Color.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: Space.md,
    paddingBottom: Space.xs,
    paddingLeft: Space.gutter,
    paddingRight: Space.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: Space.sm },
  section: { gap: Space.md, paddingHorizontal: Space.gutter, paddingBottom: Space.lg },
});
