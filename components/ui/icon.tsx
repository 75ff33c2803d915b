import Svg, { Path } from 'react-native-svg';

import { IconPaths, type IconName } from '@/constants/icons';
import { Color } from '@/constants/theme';

type Props = { name: IconName; size?: number; color?: string };

export const Icon = ({ name, size = 24, color = Color.text }: Props) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
    <Path
      d={IconPaths[name]}
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
