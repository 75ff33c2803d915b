import { Path } from 'react-native-svg';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { FEET, Legs, Pigeon } from './pigeon';

const SHEET = { width: 320, height: 130 };
const WIRE = 120;
const BIRDS = [
  { x: -4, scale: 0.78, mirrored: false },
  { x: 94, scale: 0.48, mirrored: false },
  { x: 234, scale: 0.4, mirrored: true },
  { x: 324, scale: 0.72, mirrored: true },
];

/** A family on a wire, the young between their parents. */
export const PigeonFlock = ({ width }: DrawingProps) => (
  <Drawing width={width} sheet={SHEET}>
    <Path d={`M4 ${WIRE}h312`} />
    {BIRDS.map((bird) => (
      <Placed key={bird.x} {...bird} y={WIRE - FEET * bird.scale}>
        <Legs />
        <Pigeon />
      </Placed>
    ))}
  </Drawing>
);
