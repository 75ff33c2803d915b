import { G, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { Legs, Pigeon } from './pigeon';

/** Waiting out the rain under an umbrella. */
export const PigeonOffline = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Path d="M24 22l-3 9M17 58l-3 9M29 86l-3 9M16 116l-3 9M170 8l-3 9M188 34l-3 9M177 72l-3 9M188 104l-3 9M164 118l-3 9M26 155h26M152 155h30" />
    <G transform="rotate(-7 98 45)">
      <Path d="M98 4v104" />
      <Path
        fill={Color.sheet}
        d="M38 47c6-24 30-37 60-37s54 13 60 37q-16-10-34 0q-26-12-52 0q-18-10-34 0z"
      />
      <Path d="M72 47c2-18 11-31 26-37c15 6 24 19 26 37" />
    </G>
    <Placed x={48} y={48} scale={0.72}>
      <Legs />
      <Pigeon />
    </Placed>
  </Drawing>
);
