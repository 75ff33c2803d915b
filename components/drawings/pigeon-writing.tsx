import { G, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { Legs, Pigeon } from './pigeon';

/** Pencil in beak, over a blank sheet. */
export const PigeonWriting = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Path fill={Color.sheet} d="M134 90h45l15 15v44h-60z" />
    <Path d="M179 90v15h15" />
    <Placed x={-10} y={15} scale={0.9}>
      <Legs />
      <G transform="rotate(14 94 120)">
        <Pigeon />
      </G>
    </Placed>
    <G transform="translate(156 114) rotate(-20)">
      <Path fill={Color.sheet} d="M0 0l-7-17v-62q0-6 7-6t7 6v62z" />
      <Path d="M-7-17h14M-7-72h14" />
      <Path fill={Color.text} d="M0 0l-2-6h4z" />
    </G>
    <Path fill={Color.text} d="M128 60l14 11l-17-1z" />
  </Drawing>
);
