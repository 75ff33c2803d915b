import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ui/error-text';
import { Type } from '@/components/ui/type';
import { Color, Size, Space } from '@/constants/theme';

type Props = {
  label: string;
  /** Sits opposite the label. */
  note?: ReactNode;
  error?: string | null;
  focused?: boolean;
  children: ReactNode;
};

/** A label, a control on a ruled line, and the control's error. */
export const FieldFrame = ({ label, note, error, focused, children }: Props) => (
  <View>
    <View style={styles.labelRow}>
      <Type kind="strong" style={styles.label}>
        {label}
      </Type>
      {note}
    </View>
    <View style={[styles.line, focused && styles.focused, !!error && styles.wrong]}>
      {children}
    </View>
    <ErrorText message={error} />
  </View>
);

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: Space.sm, marginBottom: -Space.xs },
  label: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    marginBottom: Space.xs,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.fieldLine,
  },
  focused: {
    marginBottom: Space.xs - 1,
    borderBottomWidth: Size.thickRule,
    borderBottomColor: Color.text,
  },
  wrong: { borderBottomColor: Color.error },
});
