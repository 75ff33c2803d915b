import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Rule } from '@/components/ui/rule';
import { Type } from '@/components/ui/type';
import { Space } from '@/constants/theme';

type Props = {
  title: string;
  /** Sits opposite the title. */
  note?: string;
  /** Rows hang from a rule under the title. Other things can do without one. */
  ruled?: boolean;
  children: ReactNode;
};

/** A titled part of a long screen, with its own room above. */
export const Section = ({ title, note, ruled = true, children }: Props) => (
  <View style={ruled ? styles.ruled : styles.open}>
    <View style={styles.heading}>
      <Type kind="label" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Type>
      {note && (
        <Type kind="label" tone="secondary">
          {note}
        </Type>
      )}
    </View>
    {ruled && <Rule weight="thin" />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  ruled: { paddingTop: Space.xxl },
  open: { paddingTop: Space.lg, gap: Space.xs },
  heading: { flexDirection: 'row', gap: Space.md, paddingBottom: Space.sm },
  title: { flex: 1 },
});
