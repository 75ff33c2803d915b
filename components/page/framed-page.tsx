import { StyleSheet, View } from 'react-native';

import { PageView } from '@/components/page/page-view';
import { Color, Size } from '@/constants/theme';
import { pageHeightAt, type Page } from '@/press/page';
import type { PhotoSize } from '@/types/articles';

/** The style of a sheet of paper with a fine edge, blank until a page is drawn on it. */
export const sheetOf = (width: number) => [styles.sheet, { width, height: pageHeightAt(width) }];

type Props = { page?: Page; width: number; photoSize?: PhotoSize; markedArticleId?: string };

export const FramedPage = ({ page, photoSize = 'small', ...rest }: Props) => (
  <View style={sheetOf(rest.width)}>
    {page && <PageView page={page} photoSize={photoSize} {...rest} />}
  </View>
);

const styles = StyleSheet.create({
  sheet: {
    boxSizing: 'content-box',
    borderWidth: Size.thinRule,
    borderColor: Color.divider,
    backgroundColor: Color.wash,
  },
});
