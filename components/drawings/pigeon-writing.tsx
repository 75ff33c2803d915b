import { G, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { Legs, Pigeon } from './pigeon';

/** Pencil in beak, over a blank sheet. */
export const PigeonWriting = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Path fill={Color.sheet} d="M138 82h56v52l-15 15h-41z" />
    <Path d="M194 134h-15v15" />
    <G transform="translate(165 104) rotate(-12)">
      <Path fill={Color.sheet} d="M0 0l-7-17v-62q0-6 7-6t7 6v62z" />
      <Path d="M-7-17h14M-7-72h14" />
      <Path fill={Color.text} d="M0 0l-2-6h4z" />
    </G>
    <Placed x={-7} y={0}>
      <Legs />
      <G transform="rotate(4 94 120)">
        <Pigeon />
      </G>
    </Placed>
  </Drawing>
);
