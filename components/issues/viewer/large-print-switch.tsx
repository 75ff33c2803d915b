import { StyleSheet } from 'react-native';

import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { ViewerText } from '@/constants/strings/viewer';
import { Color, Size, Space } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';
import { Feel } from '@/lib/haptics';

type Props = { value: boolean; onChange: (value: boolean) => void };

export const LargePrintSwitch = ({ value, onChange }: Props) => {
  const kind = useLargeText() ? 'smallStrong' : 'strong';
  return (
    <Touch
      role="switch"
      aria-checked={value}
      onPress={() => {
        Feel.chose();
        onChange(!value);
      }}
      style={[styles.pill, value && styles.on]}
    >
      <Type kind={kind} tone={value ? 'reversed' : 'text'} centred>
        {ViewerText.largePrint}
      </Type>
    </Touch>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: Size.target,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: Space.md,
    borderRadius: Space.xl,
    borderWidth: Size.thinRule,
    borderColor: Color.fieldLine,
  },
  on: { borderColor: Color.text, backgroundColor: Color.text },
});
