import { StyleSheet, View } from 'react-native';

import { ChoiceField } from '@/components/articles/choice-field';
import { DateField } from '@/components/articles/date-field';
import { ComposerText } from '@/constants/strings/articles';
import { PaperText } from '@/constants/strings/paper';
import { Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { useToday } from '@/hooks/family/use-today';
import { useLargeText } from '@/hooks/use-large-text';
import { isMember, type FormProblems } from '@/lib/articles/article-form';
import { EVENT_CATEGORIES } from '@/types/articles';
import type { ArticleForm, Manuscript } from '@/types/drafts';
import type { Family } from '@/types/family';

const CATEGORIES = EVENT_CATEGORIES.map((value) => ({ value, label: PaperText.category[value] }));

/** The members, and the event's recorder if they have left. An empty value is a deleted account. */
const recordersFor = ({ form, original }: Manuscript, family: Family) => {
  const members = family.members.map(({ id, displayName }) => ({ value: id, label: displayName }));
  if (isMember(family, form.recorderId)) return members;
  const name = original?.event?.recorderId === form.recorderId && original.event.recorderName;
  return [...members, { value: form.recorderId ?? '', label: name || PaperText.formerMember }];
};

type Props = {
  manuscript: Manuscript;
  problems: FormProblems;
  onChange: (fields: Partial<ArticleForm>) => void;
};

export const EventFields = ({ manuscript, problems, onChange }: Props) => {
  const { family } = useFamily();
  const today = useToday();
  const sideBySide = !useLargeText();
  const { category, date, recorderId } = manuscript.form;
  return (
    <>
      <View style={[styles.pair, sideBySide && styles.row]}>
        <View style={sideBySide && styles.half}>
          <ChoiceField
            label={ComposerText.category}
            choices={CATEGORIES}
            value={category}
            onChange={(chosen) => onChange({ category: chosen })}
          />
        </View>
        <View style={sideBySide && styles.half}>
          <DateField
            label={ComposerText.date}
            value={date}
            today={today}
            error={problems.date && ComposerText.dateProblem[problems.date]}
            onChange={(chosen) => onChange({ date: chosen })}
          />
        </View>
      </View>
      <ChoiceField
        label={ComposerText.recorder}
        choices={recordersFor(manuscript, family)}
        value={recorderId ?? ''}
        error={problems.recorderGone ? ComposerText.recorderGone : null}
        onChange={(chosen) => onChange({ recorderId: chosen || null })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  pair: { gap: Space.lg },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
