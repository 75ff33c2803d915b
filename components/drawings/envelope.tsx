import { G, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

type EnvelopeProps = { x: number; y: number; tilt: number };

/** Hangs by its top left corner, where the beak holds it. */
export const Envelope = ({ x, y, tilt }: EnvelopeProps) => (
  <G transform={`translate(${x} ${y}) rotate(${tilt})`}>
    <Path fill={Color.sheet} d="M0 0h52v37h-52z" />
    <Path d="M0 0l26 21l26-21" />
  </G>
);
