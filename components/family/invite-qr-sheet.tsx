import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { encode } from 'uqr';

import { Sheet } from '@/components/ui/sheet';
import { Type } from '@/components/ui/type';
import { InviteText } from '@/constants/strings/family';
import { Color, Space } from '@/constants/theme';
import { inviteLink } from '@/lib/family/invite-sharing';

const SIDE = 264;
/** The blank modules that a scanner needs around the code. The white sheet adds to them. */
const QUIET_ZONE = 2;

const squaresOf = (rows: boolean[][]) =>
  rows.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');

export const InviteQrSheet = ({ code, onClose }: { code: string; onClose: () => void }) => {
  const { size, data } = encode(inviteLink(code), { ecc: 'M', border: QUIET_ZONE });
  return (
    <Sheet title={InviteText.qr.title} onClose={onClose}>
      <View role="img" accessible aria-label={InviteText.qr.picture} style={styles.picture}>
        <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
          <Path d={squaresOf(data)} fill={Color.text} />
        </Svg>
      </View>
      <Type kind="button" selectable centred style={styles.code}>
        {code}
      </Type>
      <Type kind="aside" tone="secondary" centred>
        {InviteText.qr.body}
      </Type>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  code: { letterSpacing: Space.xs },
});
