import { Circle, G, Path, Text } from 'react-native-svg';

import { Face } from '@/constants/fonts';
import { Color } from '@/constants/theme';

import { Drawing, FINE_LINE, type DrawingProps } from './drawing';

const SHEET = { width: 200, height: 124 };
const CENTRE = 62;
const WAVE_ROWS = [40, 55, 70, 85];
const TEXT_WIDTH = 84;
/** The width of an average capital, as a share of the font size. */
const CAPITAL_WIDTH = 0.66;

type LineProps = { text: string; baseline: number; largestSize: number };

const StampedLine = ({ text, baseline, largestSize }: LineProps) => (
  <Text
    x={CENTRE}
    y={baseline}
    fill={Color.accent}
    stroke="none"
    fontFamily={Face.sansBold}
    fontSize={Math.min(largestSize, TEXT_WIDTH / (text.length * CAPITAL_WIDTH))}
    textAnchor="middle"
  >
    {text.toUpperCase()}
  </Text>
);

type PostmarkProps = DrawingProps & { label: string; date: string };

/** A round postmark and its cancellation lines. Longer words shrink to stay inside the ring. */
export const Postmark = ({ width, label, date }: PostmarkProps) => (
  <Drawing width={width} sheet={SHEET} ink={Color.accent}>
    <Circle cx={CENTRE} cy={CENTRE} r={58} />
    <G strokeWidth={FINE_LINE / 2}>
      <Circle cx={CENTRE} cy={CENTRE} r={51} />
      <Path d="M28 67h68" />
    </G>
    {WAVE_ROWS.map((y) => (
      <Path key={y} strokeWidth={FINE_LINE} d={`M128 ${y}q8.5-8 17 0t17 0t17 0t17 0`} />
    ))}
    <StampedLine text={label} baseline={58} largestSize={25} />
    <StampedLine text={date} baseline={85} largestSize={15} />
  </Drawing>
);
