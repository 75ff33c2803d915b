import { Circle, Path } from 'react-native-svg';

import { Color } from '@/constants/theme';

/** How far down its sheet the bird stands. */
export const FEET = 149;

export const Legs = () => <Path d="M84 126l-3 22m-9 1h20M104 125l3 23m-7 1h19" />;

const Collar = () => <Path fill={Color.accent} d="M89 52c13 8 29 9 43 6l1 10c-17 4-36 1-49-8z" />;

type PigeonProps = { asleep?: boolean };

export const EyeAndBeak = ({ asleep = false }: PigeonProps) => (
  <>
    {asleep ? (
      <Path d="M111 34q6 6 12 0" />
    ) : (
      <Circle cx={119} cy={33} r={3.3} fill={Color.text} stroke="none" />
    )}
    <Path fill={Color.text} d="M134 36l15 8l-16 4z" />
  </>
);

/** The bird as it sits, facing right. Draw `Legs` and whatever it carries first. */
export const Pigeon = ({ asleep }: PigeonProps) => (
  <>
    <Path
      fill={Color.sheet}
      d="M134 38c-1-14-10-23-22-22c-14 1-20 12-21 26c-1 14-9 22-24 32c-16 11-34 19-56 22c4 9 14 14 32 13c12 12 30 19 48 18c28-1 45-20 44-45c0-12-4-22-2-33z"
    />
    <Path d="M100 76c10 12 4 31-16 33c-13 1-25-3-35-10M66 93c8 3 15 4 22 2" />
    <Collar />
    <EyeAndBeak asleep={asleep} />
  </>
);
