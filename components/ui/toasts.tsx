import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Type } from '@/components/ui/type';
import { Color, Size, Space } from '@/constants/theme';

const LEAST_MS = 2500;
const MS_PER_CHARACTER = 40;

/** A passing message, which stays long enough to read and is spoken by screen readers. */
export const showToast = (message: string) => {
  Toast.show({ text1: message, visibilityTime: LEAST_MS + message.length * MS_PER_CHARACTER });
  AccessibilityInfo.announceForAccessibility(message);
};

const config: ToastConfig = {
  note: ({ text1, isVisible }) => (
    <View role="status" style={isVisible && styles.toast}>
      {isVisible && (
        <Type kind="strong" tone="reversed" centred>
          {text1}
        </Type>
      )}
    </View>
  ),
};

export const Toasts = () => {
  // Clear of the tab bar, and of a screen's main button.
  const clearance = useSafeAreaInsets().bottom + Size.button + Space.xxl;
  return <Toast config={config} type="note" position="bottom" bottomOffset={clearance} />;
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: Size.column,
    marginHorizontal: Space.gutter,
    paddingHorizontal: Space.gutter,
    paddingVertical: Space.md,
    borderRadius: Space.sm,
    backgroundColor: Color.text,
  },
});
