import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { PigeonInvite } from '@/components/drawings/pigeon-invite';
import { useContentWidth } from '@/components/ui/screen';
import { Type } from '@/components/ui/type';
import { Face } from '@/constants/fonts';
import { InviteText } from '@/constants/strings/family';
import { Color, Size, Space } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';

const LEAST_HEIGHT = 128;
const STUB_SHARE = 0.27;
const BARE_STUB = 30;
const NOTCH = 9;
const LARGEST_CODE = 44;
const TRACKING = 2;
/** The most that a character takes, as a share of the font size. Only M and W are wide. */
const CHARACTER_WIDTH = { usual: 0.8, wide: 1.15 };

/** The largest size at which the code stays on one line. */
const codeSize = (code: string, room: number) => {
  const widths = [...code].map((each) => CHARACTER_WIDTH['MW'.includes(each) ? 'wide' : 'usual']);
  const total = widths.reduce((sum, width) => sum + width, 0);
  return Math.min(LARGEST_CODE, (room - code.length * TRACKING) / total);
};

/** A ticket with its corners punched out, and a notch at each end of the stub's perforation. */
const ticketPath = (width: number, height: number, stub: number) => {
  const edge = Size.thickRule / 2;
  const [right, bottom] = [width - edge, height - edge];
  const bite = (x: number, y: number) => `A${NOTCH} ${NOTCH} 0 0 0 ${x} ${y}`;
  return [
    `M${edge + NOTCH} ${edge}`,
    `H${stub - NOTCH}${bite(stub + NOTCH, edge)}`,
    `H${right - NOTCH}${bite(right, edge + NOTCH)}`,
    `V${bottom - NOTCH}${bite(right - NOTCH, bottom)}`,
    `H${stub + NOTCH}${bite(stub - NOTCH, bottom)}`,
    `H${edge + NOTCH}${bite(edge, bottom - NOTCH)}`,
    `V${edge + NOTCH}${bite(edge + NOTCH, edge)}z`,
  ].join('');
};

type Props = { code: string; note: string; expired: boolean };

export const InviteCard = ({ code, note, expired }: Props) => {
  const width = useContentWidth();
  const [height, setHeight] = useState(LEAST_HEIGHT);
  // With large text, the pigeon gives up its room to the code.
  const largeText = useLargeText();
  const stub = largeText ? BARE_STUB : Math.round(width * STUB_SHARE);
  const fontSize = codeSize(code, width - stub - 2 * Space.md);

  return (
    <View
      style={styles.card}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || LEAST_HEIGHT)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height} stroke={Color.text} strokeWidth={Size.thickRule}>
          <Path d={ticketPath(width, height, stub)} fill={Color.sheet} strokeLinejoin="round" />
          <Path
            d={`M${stub} ${2 * NOTCH}V${height - 1.5 * NOTCH}`}
            strokeDasharray="0.1 7"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={[styles.stub, { width: stub }]}>
        {!largeText && <PigeonInvite width={stub - Space.gutter} />}
      </View>
      <View style={styles.face}>
        <Type kind="label" tone="secondary" centred>
          {InviteText.code}
        </Type>
        <Text
          selectable
          allowFontScaling={false}
          style={[styles.code, { fontSize }, expired && styles.expired]}
        >
          {code}
        </Text>
        <Type kind={largeText ? 'small' : 'body'} tone={expired ? 'error' : 'secondary'} centred>
          {note}
        </Type>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { minHeight: LEAST_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  stub: { alignItems: 'center' },
  face: { flex: 1, paddingHorizontal: Space.sm, paddingVertical: Space.lg },
  code: {
    fontFamily: Face.sansBold,
    color: Color.text,
    letterSpacing: TRACKING,
    textAlign: 'center',
  },
  expired: { color: Color.textSecondary, textDecorationLine: 'line-through' },
});
