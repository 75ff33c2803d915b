import { G, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { Envelope } from './envelope';
import { EyeAndBeak } from './pigeon';

/** On the wing with a letter. */
export const PigeonFlying = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Placed x={0} y={6} scale={0.92}>
      <Path d="M6 70h20M14 82h22M44 145h30M62 155h26" />
      <Path fill={Color.sheet} d="M84 80c-8-28-6-54 2-72c18 12 28 34 27 62z" />
      <Envelope x={165} y={70} tilt={28} />
      <Path
        fill={Color.sheet}
        d="M154 61c-2-12-11-19-22-18c-12 1-17 10-22 19c-7 13-25 22-46 32c-16 8-34 11-54 10c1 12 9 22 21 27l25-14c18 9 42 10 60 1c18-9 32-26 37-46z"
      />
      <Path fill={Color.accent} d="M111 61c8 13 22 21 38 23l-5 10c-17-3-31-12-40-25z" />
      <Path
        fill={Color.sheet}
        d="M100 88c2-34-26-60-66-66c-1 11 3 19 11 25l-6 1c2 10 8 16 17 20l-5 3c5 12 13 21 24 26"
      />
      <Path d="M45 47l20 10M56 68l17 6" />
      <G transform="translate(20 25)">
        <EyeAndBeak />
      </G>
    </Placed>
  </Drawing>
);
