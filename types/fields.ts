import type { Day } from '@/types/calendar';

type FieldProps<Value> = {
  label: string;
  value: Value;
  error?: string | null;
  onChange: (value: Value) => void;
};

export type ChoiceFieldProps<Value extends string> = FieldProps<Value> & {
  choices: readonly { value: Value; label: string }[];
};

/** `today` is the latest day that the picker offers. */
export type DateFieldProps = FieldProps<Day> & { today: Day };
