import { Drawing, Placed, type DrawingProps } from './drawing';
import { Envelope } from './envelope';
import { Legs, Pigeon } from './pigeon';

/** Bringing an invitation. It has no fine detail, so it reads when small. */
export const PigeonInvite = ({ width }: DrawingProps) => (
  <Drawing width={width}>
    <Placed x={-6} y={0}>
      <Envelope x={143} y={46} tilt={-8} />
      <Legs />
      <Pigeon />
    </Placed>
  </Drawing>
);
