import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IssueCover } from '@/components/issues/issue-cover';
import { Blank } from '@/components/ui/blank';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { ArchiveText } from '@/constants/strings/issues';
import { PaperText } from '@/constants/strings/paper';
import { Color, Size, Space } from '@/constants/theme';
import { useWeek } from '@/hooks/issues/use-week';
import { weekLabel } from '@/press/copy/dates';
import type { Day } from '@/types/calendar';

const COVER_WIDTH = 90;

type Props = { weekStart: Day; newest: boolean; ready: boolean };

const Row = ({ weekStart, newest, ready }: Props) => {
  const { edition, design } = useWeek(weekStart);
  return (
    <Touch onPress={() => router.navigate(`/issues/${weekStart}`)} style={styles.row}>
      <IssueCover edition={edition} patient={!newest} design={design} width={COVER_WIDTH} />
      <View style={styles.words}>
        {ready && (
          <Type kind="label" tone="accent">
            {ArchiveText.ready}
          </Type>
        )}
        {!!edition?.number && <Type kind="title">{PaperText.issueNumber(edition.number)}</Type>}
        <Type kind="aside" tone="secondary">
          {weekLabel(weekStart)}
        </Type>
        {edition && (
          <Type kind="label" tone="secondary">
            {PaperText.articleCount(edition.articles.length)}
          </Type>
        )}
      </View>
    </Touch>
  );
};

export const ArchiveRow = memo(Row);

export const BlankArchiveRow = () => (
  <View style={styles.row}>
    <IssueCover design="formal" width={COVER_WIDTH} />
    <View style={[styles.words, styles.blanks]}>
      <Blank width="35%" height={20} />
      <Blank width="60%" />
      <Blank width="40%" />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.lg,
    paddingVertical: Space.md,
    borderBottomWidth: Size.thinRule,
    borderBottomColor: Color.divider,
  },
  words: { flex: 1, gap: Space.xs },
  blanks: { gap: Space.md },
});
