import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { FieldFrame } from '@/components/ui/field-frame';
import { Type, typeStyles } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { Color, Size, Space } from '@/constants/theme';
import { TypeScale, type TypeKind } from '@/constants/type-scale';
import { lengthOf } from '@/lib/text';

// `maxLength` splits emoji and interrupts Japanese input, so a `limit` is counted instead.
type Props = Omit<ComponentProps<typeof TextInput>, 'maxLength' | 'onFocus' | 'onBlur'> & {
  label: string;
  value: string;
  /** Shows a counter, and an error past the limit. What was typed is never cut. */
  limit?: number;
  error?: string | null;
  kind?: TypeKind;
  /** A control at the end of the line. */
  trailing?: ReactNode;
};

export const Field = ({
  label,
  value,
  limit,
  error,
  kind = 'input',
  trailing,
  style,
  ...input
}: Props) => {
  const [focused, setFocused] = useState(false);
  const length = lengthOf(value);
  const tooLong = limit !== undefined && length > limit;
  const message = tooLong ? CommonText.tooLong(length - limit, limit) : error;
  const counter = limit !== undefined && (
    <Type kind="small" tone={tooLong ? 'error' : 'secondary'}>
      {CommonText.counter(length, limit)}
    </Type>
  );

  return (
    <FieldFrame label={label} note={counter} error={message} focused={focused}>
      <TextInput
        aria-label={label}
        aria-invalid={!!message}
        value={value}
        maxFontSizeMultiplier={TypeScale[kind].maxScale}
        placeholderTextColor={Color.textSecondary}
        cursorColor={Color.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[typeStyles[kind], styles.input, input.multiline && styles.multiline, style]}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.target,
    paddingHorizontal: 0,
    paddingVertical: Space.sm,
    color: Color.text,
    // The ruled line shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * Size.row, textAlignVertical: 'top' },
});
