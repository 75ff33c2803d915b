import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView, KeyboardStickyView } from '@/components/ui/keyboard';
import { Color, Size, Space } from '@/constants/theme';

type Props = {
  children: ReactNode;
  /** Stays at the foot of the screen, and rides up on the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The scrolling part of a screen with fields. The focused one is kept clear of the keyboard. */
export const FormBody = ({ children, footer, contentStyle }: Props) => {
  const { bottom } = useSafeAreaInsets();
  // With no footer, the same room shows the button that follows the last field.
  const [footerHeight, setFooterHeight] = useState(Size.button + Space.xl);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + Space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: Space.lg, paddingHorizontal: Space.gutter, paddingBottom: Space.xl },
  footer: {
    gap: Space.sm,
    paddingHorizontal: Space.gutter,
    paddingVertical: Space.md,
    backgroundColor: Color.background,
  },
});
