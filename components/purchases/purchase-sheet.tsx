import type { ReactNode } from 'react';

import { Checkout } from '@/components/purchases/checkout';
import { Sheet } from '@/components/ui/sheet';
import { Type } from '@/components/ui/type';
import { useLargeText } from '@/hooks/use-large-text';
import type { ProductId } from '@/types/purchases';

export type PurchaseSheetProps = {
  onClose: () => void;
  /** Called in place of `onClose` once the family has the product. */
  onOwned: () => void;
};

type Props = PurchaseSheetProps & {
  productId: ProductId;
  text: { title: string; summary: string };
  children: ReactNode;
};

export const PurchaseSheet = ({ productId, text, onClose, onOwned, children }: Props) => {
  // In large text, a fixed checkout would leave no room to see what is on sale.
  const scrolls = useLargeText();
  const checkout = <Checkout productId={productId} onOwned={onOwned} />;
  return (
    <Sheet title={text.title} onClose={onClose} footer={!scrolls && checkout}>
      <Type kind="aside" tone="secondary">
        {text.summary}
      </Type>
      {children}
      {scrolls && checkout}
    </Sheet>
  );
};
