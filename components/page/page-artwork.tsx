import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PAGE_HEIGHT, PAGE_WIDTH, type Figure } from '@/press/page';

const transformOf = ({ tilt, placing }: Figure) =>
  tilt ? `rotate(${tilt.degrees} ${tilt.x} ${tilt.y}) ${placing ?? ''}`.trim() : placing;

/** One layer of a page's drawings. */
export const PageArtwork = ({ figures, scale }: { figures: Figure[]; scale: number }) =>
  figures.length > 0 && (
    <Svg
      width={PAGE_WIDTH * scale}
      height={PAGE_HEIGHT * scale}
      viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      {figures.map((figure, index) => (
        <Path
          key={index}
          d={figure.path}
          fill={figure.fill ?? 'none'}
          stroke={figure.stroke}
          strokeWidth={figure.weight}
          strokeDasharray={figure.dash}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={figure.opacity}
          transform={transformOf(figure)}
        />
      ))}
    </Svg>
  );
