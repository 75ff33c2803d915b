import type { ComponentProps } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { Field } from '@/components/ui/field';
import { MaxLength } from '@/constants/limits';
import { ComposerText } from '@/constants/strings/articles';
import type { ArticleForm } from '@/types/drafts';

type Props = {
  form: ArticleForm;
  bodyMissing: boolean;
  bodyRef: ComponentProps<typeof TextInput>['ref'];
  onHeadlineDone: () => void;
  onChange: (fields: Partial<ArticleForm>) => void;
};

export const WordFields = ({ form, bodyMissing, bodyRef, onHeadlineDone, onChange }: Props) => (
  <>
    <Field
      label={ComposerText.headline}
      kind={form.headline ? 'title' : 'reading'}
      value={form.headline}
      limit={MaxLength.headline}
      placeholder={ComposerText.headlineHint}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onHeadlineDone}
      onChangeText={(headline) => onChange({ headline })}
    />
    <Field
      ref={bodyRef}
      label={ComposerText.body}
      kind="reading"
      multiline
      scrollEnabled={false}
      value={form.body}
      limit={MaxLength.body}
      placeholder={ComposerText.bodyHint[form.type]}
      error={bodyMissing ? ComposerText.bodyMissing : null}
      onChangeText={(body) => onChange({ body })}
      style={styles.growing}
    />
  </>
);

const styles = StyleSheet.create({
  // A phone's field grows with its text unasked.
  growing: Platform.select<object>({ web: { fieldSizing: 'content' }, default: {} }),
});
