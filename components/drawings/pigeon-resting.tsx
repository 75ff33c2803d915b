import { Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { Pigeon } from './pigeon';

/** Asleep on a branch under the moon. */
export const PigeonResting = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Path fill={Color.sheet} d="M44 14a19 19 0 1 0 19 27a17 17 0 0 1-19-27z" />
    <Path d="M152 35h10l-10 12h10M172 12h15l-15 18h15" />
    <Path d="M22 150c40-9 96 0 144-14" />
    <Path
      fill={Color.sheet}
      d="M166 136c5-11 16-14 27-11c-4 11-16 16-27 11zM148 140c-4-11 1-20 10-25c5 10 1 20-10 25z"
    />
    <Placed x={2} y={17}>
      <Pigeon asleep />
    </Placed>
  </Drawing>
);
