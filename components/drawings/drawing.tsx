import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { Color } from '@/constants/theme';

const LINE = 3.6;
/** Small print and other marks on a prop, which the full line would clog. */
export const FINE_LINE = 2.6;
const SHEET = { width: 200, height: 160 };

export type DrawingProps = { width: number };

type FrameProps = DrawingProps & { sheet?: typeof SHEET; ink?: string; children: ReactNode };

/** The sheet and pen that all drawings share. They are decoration, so screen readers skip them. */
export const Drawing = ({ width, sheet = SHEET, ink = Color.text, children }: FrameProps) => (
  <View aria-hidden>
    <Svg
      width={width}
      height={(width * sheet.height) / sheet.width}
      viewBox={`0 0 ${sheet.width} ${sheet.height}`}
    >
      <G fill="none" stroke={ink} strokeWidth={LINE} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  </View>
);

type PlacedProps = {
  x: number;
  y: number;
  scale?: number;
  mirrored?: boolean;
  children: ReactNode;
};

/** Moves and resizes part of a drawing without changing the weight of its line. */
export const Placed = ({ x, y, scale = 1, mirrored = false, children }: PlacedProps) => (
  <G
    transform={`translate(${x} ${y}) scale(${mirrored ? -scale : scale} ${scale})`}
    strokeWidth={LINE / scale}
  >
    {children}
  </G>
);
