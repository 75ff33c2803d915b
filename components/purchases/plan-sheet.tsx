import { StyleSheet, View } from 'react-native';

import { PigeonFlock } from '@/components/drawings/pigeon-flock';
import { PurchaseSheet, type PurchaseSheetProps } from '@/components/purchases/purchase-sheet';
import { Icon } from '@/components/ui/icon';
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

export const PlanSheet = (sheet: PurchaseSheetProps) => (
  <PurchaseSheet productId="family_plan" text={PlanText} {...sheet}>
    <Benefit icon="picture" {...PlanText.images} />
    <Benefit icon="people" {...PlanText.members} />
    <View style={styles.drawing}>
      <PigeonFlock width={DRAWING_WIDTH} />
    </View>
  </PurchaseSheet>
);

const styles = StyleSheet.create({
  drawing: { alignItems: 'center' },
  benefit: { flexDirection: 'row', gap: Space.md, paddingTop: Space.xs },
  words: { flex: 1 },
});
