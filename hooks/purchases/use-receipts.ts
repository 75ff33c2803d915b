import { useQuery } from '@tanstack/react-query';

import { FAMILY_KEY, refreshFamily, useFamily } from '@/hooks/family/use-family';
import { queryClient } from '@/hooks/query-client';
import { billing } from '@/lib/purchases/billing';
import { sendReceipts } from '@/lib/purchases/receipts';
import type { Family } from '@/types/family';
import type { Receipt } from '@/types/purchases';

const RECEIPTS_KEY = ['receipts'];
const CHECK_EVERY_MS = 60 * 60_000;

/** Makes purchases count for the family, and returns what it now has. */
export const redeem = async (receipts: Receipt[], familyId: string) => {
  const entitlement = await sendReceipts(receipts);
  // Unlocked at once, even if the connection drops before the family is read again.
  queryClient.setQueriesData<Family | null>({ queryKey: FAMILY_KEY }, (family) =>
    family?.id === familyId ? { ...family, ...entitlement } : undefined,
  );
  void refreshFamily();
  return entitlement;
};

/** Has `useReceiptDelivery` try now, and then on each reconnection or return until it succeeds. */
export const redeliverReceipts = () => queryClient.invalidateQueries({ queryKey: RECEIPTS_KEY });

/**
 * Sends the server whatever the store says is owned. That carries renewals, and any purchase that
 * was paid for just as the connection dropped or the app closed.
 */
export const useReceiptDelivery = () => {
  const familyId = useFamily().family.id;
  useQuery({
    queryKey: [...RECEIPTS_KEY, familyId],
    queryFn: async () => {
      const result = await billing.currentEntitlements();
      if (result.outcome !== 'purchased') throw new Error('The store did not answer.');
      return result.receipts.length > 0 ? redeem(result.receipts, familyId) : null;
    },
    staleTime: CHECK_EVERY_MS,
  });
};
