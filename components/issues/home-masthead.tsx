import { StyleSheet, View } from 'react-native';

import { Dateline } from '@/components/ui/dateline';
import { Rule } from '@/components/ui/rule';
import { useContentWidth } from '@/components/ui/screen';
import { Type } from '@/components/ui/type';
import { HomeText } from '@/constants/strings/issues';
import { Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { useToday } from '@/hooks/family/use-today';
import { daysAfter, weekOf } from '@/lib/calendar';
import { lengthOf } from '@/lib/text';
import { monthLabel, weekLabel } from '@/press/copy/dates';

/** The least width in which a month's full name shares a line with "Closes Sunday". */
const ROOM_FOR_MONTHS = 345;

/** Longer names step down a size, so that the two buttons stay in view. */
const nameplateKind = (name: string) => {
  if (lengthOf(name) <= 13) return 'nameplate';
  return lengthOf(name) <= 18 ? 'display' : 'headline';
};

export const HomeMasthead = () => {
  const { paperName } = useFamily().family;
  const today = useToday();
  const monday = weekOf(today);
  const width = useContentWidth();
  const sunday = daysAfter(monday, 6);
  const spansMonths = monthLabel(monday) !== monthLabel(sunday);
  return (
    <View>
      <Type kind={nameplateKind(paperName)} role="heading" centred style={styles.name}>
        {paperName}
      </Type>
      <Rule weight="thick" />
      <Dateline
        start={weekLabel(monday, { year: true, short: width < ROOM_FOR_MONTHS || spansMonths })}
        end={today === sunday ? HomeText.closesTonight : HomeText.closesSunday}
        endTone="accent"
      />
      <Rule weight="thin" />
    </View>
  );
};

const styles = StyleSheet.create({
  name: { paddingTop: Space.xl, paddingBottom: Space.sm },
});
