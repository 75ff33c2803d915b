import { View, type DimensionValue } from 'react-native';

import { Color } from '@/constants/theme';

/** A faint block where a line or a picture will be. Loading states are outlined with these. */
export const Blank = ({ width, height = 14 }: { width: DimensionValue; height?: number }) => (
  <View style={{ width, height, backgroundColor: Color.wash }} />
);
