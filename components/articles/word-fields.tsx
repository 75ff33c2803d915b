import type { ComponentProps } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { Field } from '@/components/ui/field';
import { MaxLength } from '@/constants/limits';
import { ComposerText } from '@/constants/strings/articles';
import { Size, Space } from '@/constants/theme';
import type { ArticleForm } from '@/types/drafts';

type Props = {
  form: ArticleForm;
  /** What will be printed if the headline is left empty. */
  standingHeadline: string;
  bodyMissing: boolean;
  bodyRef: ComponentProps<typeof TextInput>['ref'];
  onHeadlineDone: () => void;
  onChange: (fields: Partial<ArticleForm>) => void;
};

export const WordFields = ({
  form,
  standingHeadline,
  bodyMissing,
  bodyRef,
  onHeadlineDone,
  onChange,
}: Props) => (
  <>
    <Field
      label={ComposerText.headline}
      kind="title"
      value={form.headline}
      limit={MaxLength.headline}
      placeholder={standingHeadline}
      // It wraps so that all of it can be read, but Return still moves on.
      multiline
      scrollEnabled={false}
      blurOnSubmit={Platform.OS === 'web'}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onHeadlineDone}
      onChangeText={(headline) => onChange({ headline: headline.replaceAll('\n', ' ') })}
      style={[styles.growing, styles.oneLine]}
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
  oneLine: { minHeight: Size.target, paddingTop: Space.md },
});
