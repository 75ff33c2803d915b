import { useState } from 'react';

import { FieldFrame } from '@/components/ui/field-frame';
import { typeStyles } from '@/components/ui/type';
import { Color, Size } from '@/constants/theme';
import { EARLIEST_EVENT_DATE } from '@/lib/articles/article-form';
import type { DateFieldProps } from '@/types/fields';

/** The browser's own date field, which takes typing as well as its calendar. */
export const DateField = ({ label, value, today, error, onChange }: DateFieldProps) => {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} focused={focused}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        min={EARLIEST_EVENT_DATE}
        max={today}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={inputStyle}
      />
    </FieldFrame>
  );
};

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: Size.target,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: Color.text,
  fontFamily: typeStyles.input.fontFamily,
  fontSize: typeStyles.input.fontSize,
};
