import { G, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

import { Drawing, FINE_LINE, type DrawingProps } from './drawing';
import { Legs, Pigeon } from './pigeon';

/** Homefold's mark: a homing pigeon carrying the paper. */
export const PigeonMark = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <G transform="rotate(9 165 62)">
      <Path fill={Color.sheet} d="M142 44h46v52h-46z" />
      <Path strokeWidth={5} d="M151 56h28" />
      <Path
        strokeWidth={FINE_LINE}
        d="M150 66h12v12h-12zM169 66h11M169 72h11M169 78h11M150 87h30"
      />
    </G>
    <Legs />
    <Pigeon />
  </Drawing>
);
