import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Rule } from '@/components/ui/rule';
import { Type } from '@/components/ui/type';
import { ListText } from '@/constants/strings/articles';
import { Size, Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { inOtherYear, weeksBetween } from '@/lib/articles/time-labels';
import { dayIn, daysAfter } from '@/lib/calendar';
import { Feel } from '@/lib/haptics';
import { weekLabel } from '@/press/copy/dates';
import type { Day } from '@/types/calendar';

type Props = { week: Day; thisWeek: Day; onChange: (week: Day) => void };

/** Steps between the week that the paper began and this one. */
export const WeekSwitcher = ({ week, thisWeek, onChange }: Props) => {
  const { timeZone, createdAt } = useFamily().family;
  const step = (weeks: number) => {
    Feel.chose();
    onChange(daysAfter(week, 7 * weeks));
  };
  return (
    <View style={styles.band}>
      <Rule weight="thick" />
      <View style={styles.row}>
        <IconButton
          icon="back"
          label={ListText.previous}
          disabled={week <= dayIn(timeZone, createdAt)}
          onPress={() => step(-1)}
        />
        <View accessible aria-live="polite" style={styles.words}>
          <Type kind="strong" centred>
            {ListText.weeksAgo(weeksBetween(week, thisWeek))}
          </Type>
          <Type kind="label" tone="secondary" centred>
            {weekLabel(week, { year: inOtherYear(daysAfter(week, 6), daysAfter(thisWeek, 6)) })}
          </Type>
        </View>
        <IconButton
          icon="forward"
          label={ListText.next}
          disabled={week >= thisWeek}
          onPress={() => step(1)}
        />
      </View>
      <Rule weight="thin" />
    </View>
  );
};

const styles = StyleSheet.create({
  band: { paddingHorizontal: Space.gutter },
  // The arrows' targets reach into the gutters, so that the arrows line up with the rules.
  row: {
    minHeight: Size.row,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -Space.md,
  },
  words: { flex: 1, paddingVertical: Space.xs },
});
