import { Circle, G, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, FINE_LINE, Placed, type DrawingProps } from './drawing';
import { Legs, Pigeon } from './pigeon';

/** Puzzling over a map. */
export const PigeonLost = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Placed x={-9} y={18} scale={0.88}>
      <Legs />
      <G transform="rotate(10 94 120)">
        <Pigeon />
      </G>
    </Placed>
    <Path d="M146 22c0-13 21-13 21 0c0 9-11 8-11 18" />
    <Circle cx={156} cy={50} r={2.6} fill={Color.text} stroke="none" />
    <Path fill={Color.sheet} d="M121 97l25-8l24 8l25-8v52l-25 8l-24-8l-25 8z" />
    <G strokeWidth={FINE_LINE}>
      <Path d="M146 89v52M170 97v52M179 104l9 9m0-9l-9 9" />
      <Path strokeDasharray="2 6" d="M129 136c2-24 20-26 27-12s22 14 26-4" />
    </G>
  </Drawing>
);
