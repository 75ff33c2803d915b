import { Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { Legs, Pigeon } from './pigeon';

/** Keeping an empty box file warm. */
export const PigeonArchive = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Placed x={42} y={-3.3} scale={0.68}>
      <Legs />
      <Pigeon />
    </Placed>
    <Path fill={Color.sheet} d="M49 112h102v43h-102z" />
    <Path fill={Color.sheet} d="M43 98h114v14h-114z" />
    <Path d="M82 124h36v17h-36zM26 155h148" />
  </Drawing>
);
