import { PixelRatio, Platform } from 'react-native';

import { frameOf } from '@/components/page/frame';
import { LineText } from '@/components/page/line-text';
import { Face, type FaceName } from '@/constants/fonts';
import { LEAN, type Line } from '@/press/page';
import { baselineDrop } from '@/press/type/widths';

/** In ems. A line's box is this much wider than its text, and this tall, so nothing is clipped. */
const SPARE = 4;
const HEIGHT = 2;
/** Italics lean out of their box at either end. */
const OVERHANG = 0.25;

/** Every platform takes a line's direction from its first letter, so an invisible one leads. */
const LEADING_MARK = { ltr: '\u200e', rtl: '\u200f' };

const BOLD_FACES: FaceName[] = [Face.serifBold, Face.sansBold, Face.roundBold, Face.display];
/** Chinese, Japanese and Korean come from the device's fonts, which are no wider in bold. */
const ALL_CJK = /^[\u3000-\ud7af\uff00-\uffef ]+$/;

/** Android rounds a font size up to whole pixels, which would push a line past its measure. */
const drawnSize = (size: number) => {
  if (Platform.OS !== 'android') return size;
  const ratio = PixelRatio.get();
  return (Math.max(1, Math.floor(size * ratio + 0.01)) - 0.01) / ratio;
};

const styleOf = (line: Line, scale: number) => {
  const { size, face, align } = line;
  const box = {
    x: line.x - size * (SPARE * LEAN[align] + OVERHANG),
    y: line.baseline - size * (HEIGHT / 2 + baselineDrop(face)),
    width: line.width + size * (SPARE + 2 * OVERHANG),
    height: size * HEIGHT,
  };
  return {
    ...frameOf(box, scale, line.tilt),
    paddingLeft: size * OVERHANG * scale,
    paddingRight: size * OVERHANG * scale,
    fontFamily: face,
    fontWeight:
      BOLD_FACES.includes(face) && ALL_CJK.test(line.text) ? ('bold' as const) : undefined,
    fontSize: drawnSize(size * scale),
    lineHeight: box.height * scale,
    letterSpacing: line.tracking > 0 ? line.tracking * size * scale : undefined,
    color: line.color,
    textAlign: align,
  };
};

/** `spans` follow `text`. */
export type LineTextProps = {
  style: ReturnType<typeof styleOf>;
  text: string;
  spans: Line['spans'];
};

export const PageLine = ({ line, scale }: { line: Line; scale: number }) => {
  const { direction, spans } = line;
  const text = (direction ? LEADING_MARK[direction] : '') + (spans ? '' : line.text);
  return <LineText style={styleOf(line, scale)} text={text} spans={spans} />;
};
