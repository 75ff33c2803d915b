import type { ComponentProps } from 'react';

import { Field } from '@/components/ui/field';
import { MaxLength } from '@/constants/limits';
import { NameText } from '@/constants/strings/family';
import type { NameKind } from '@/lib/family/names';
import { tidy } from '@/lib/text';

type Props = Omit<ComponentProps<typeof Field>, 'kind' | 'label'> & {
  kind: NameKind;
  /** An empty field is an error only once the person has tried to go on. */
  submitted: boolean;
};

export const NameField = ({ kind, submitted, ...field }: Props) => {
  const { label, placeholder, missing } = NameText[kind];
  return (
    <Field
      label={label}
      placeholder={placeholder}
      limit={MaxLength[kind]}
      error={submitted && !tidy(field.value) ? missing : null}
      autoCapitalize="words"
      autoComplete={kind === 'displayName' ? 'given-name' : 'off'}
      autoCorrect={false}
      enterKeyHint="go"
      {...field}
    />
  );
};
