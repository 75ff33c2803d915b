import { useMutation, useQuery } from '@tanstack/react-query';

import { useFamily } from '@/hooks/family/use-family';
import { redeem, redeliverReceipts } from '@/hooks/purchases/use-receipts';
import { reasonOf } from '@/lib/failure';
import { billing } from '@/lib/purchases/billing';
import { owns } from '@/lib/purchases/ownership';
import type { ProductId, StoreResult } from '@/types/purchases';

export type CheckoutAction = 'buy' | 'restore';

/** Why the family still lacks the product. `undelivered` is paid for, but unknown to the server. */
export type Setback = 'failed' | 'undelivered' | 'refused' | 'notFound';

const FAILED: StoreResult = { outcome: 'failed' };

const checkOut = async (
  action: CheckoutAction,
  productId: ProductId,
  familyId: string,
): Promise<Setback | null> => {
  const asked = action === 'buy' ? billing.purchase(productId) : billing.restore();
  const result = await asked.catch(() => FAILED);
  if (result.outcome === 'cancelled') return null;
  if (result.outcome === 'failed') return 'failed';
  if (result.receipts.length === 0) return 'notFound';

  try {
    if (owns(await redeem(result.receipts, familyId), productId)) return null;
    return action === 'buy' ? 'refused' : 'notFound';
  } catch (error) {
    if (reasonOf(error) === 'invalid_receipt') return 'refused';
    void redeliverReceipts();
    return 'undelivered';
  }
};

/** A product as the store lists it. Its data is null when it is not on sale. */
export const useProduct = (productId: ProductId) =>
  useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    select: (products) => products.find(({ id }) => id === productId) ?? null,
    // Stores keep their price lists on the device.
    networkMode: 'always',
    refetchOnMount: true,
  });

/** Buys or restores a product. Its data is the setback, if there was one. */
export const useCheckout = (productId: ProductId) => {
  const { family } = useFamily();
  return useMutation({
    mutationFn: (action: CheckoutAction) => checkOut(action, productId, family.id),
  });
};
