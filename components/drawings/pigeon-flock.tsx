import { Path } from 'react-native-svg';

import { Drawing, Placed, type DrawingProps } from './drawing';
import { FEET, Legs, Pigeon } from './pigeon';

const SHEET = { width: 320, height: 130 };
const WIRE = 120;
const BIRDS = [
  { x: -5, scale: 0.74, mirrored: false },
  { x: 97, scale: 0.45, mirrored: false },
  { x: 229, scale: 0.38, mirrored: true },
  { x: 325, scale: 0.7, mirrored: true },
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
