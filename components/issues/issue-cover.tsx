import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageView } from '@/components/page/page-view';
import { Color, Size } from '@/constants/theme';
import { typeset } from '@/lib/issues/typeset';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/press/page';
import type { DesignId, Edition } from '@/types/issues';

type Props = { edition?: Edition; design: DesignId; width: number };

/** An issue's real front page, small. Without an edition, a blank sheet of the same size. */
export const IssueCover = ({ edition, design, width }: Props) => {
  const page = useMemo(() => edition && typeset(edition, design).page(0), [edition, design]);
  return (
    <View style={[styles.sheet, { width, height: (width * PAGE_HEIGHT) / PAGE_WIDTH }]}>
      {page && <PageView page={page} width={width} photoSize="small" />}
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: {
    boxSizing: 'content-box',
    borderWidth: Size.thinRule,
    borderColor: Color.divider,
    backgroundColor: Color.wash,
  },
});
