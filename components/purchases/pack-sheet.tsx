import { PackSamples } from '@/components/purchases/pack-samples';
import { PurchaseSheet, type PurchaseSheetProps } from '@/components/purchases/purchase-sheet';
import { PackText } from '@/constants/strings/purchases';
import type { DesignId } from '@/types/issues';

type Props = PurchaseSheetProps & { initialDesign?: DesignId };

export const PackSheet = ({ initialDesign = 'album', ...sheet }: Props) => (
  <PurchaseSheet productId="style_pack" text={PackText} {...sheet}>
    <PackSamples initialDesign={initialDesign} />
  </PurchaseSheet>
);
