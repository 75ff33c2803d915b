import { StyleSheet, View } from 'react-native';

import { PigeonFlock } from '@/components/drawings/pigeon-flock';
import { Checkout } from '@/components/purchases/checkout';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Type } from '@/components/ui/type';
import type { IconName } from '@/constants/icons';
import { PlanText } from '@/constants/strings/purchases';
import { Space } from '@/constants/theme';

const DRAWING_WIDTH = 260;

const Benefit = ({ icon, title, body }: { icon: IconName; title: string; body: string }) => (
  <View style={styles.benefit}>
    <Icon name={icon} />
    <View style={styles.words}>
      <Type kind="button">{title}</Type>
      <Type tone="secondary">{body}</Type>
    </View>
  </View>
);

type Props = {
  onClose: () => void;
  /** Called in place of `onClose` once the family has the plan. */
  onOwned: () => void;
};

export const PlanSheet = ({ onClose, onOwned }: Props) => (
  <Sheet
    title={PlanText.title}
    onClose={onClose}
    footer={<Checkout productId="family_plan" onOwned={onOwned} />}
  >
    <Type kind="aside" tone="secondary">
      {PlanText.summary}
    </Type>
    <Benefit icon="picture" {...PlanText.images} />
    <Benefit icon="people" {...PlanText.members} />
    <View style={styles.drawing}>
      <PigeonFlock width={DRAWING_WIDTH} />
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  drawing: { alignItems: 'center' },
  benefit: { flexDirection: 'row', gap: Space.md, paddingTop: Space.xs },
  words: { flex: 1 },
});
