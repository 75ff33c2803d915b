// A store for development and tests. Each purchase asks how it should end, and nothing is charged.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { askOutcome } from '@/dev/billing/ask-outcome';
import { sessionStore } from '@/lib/account/session';
import { isOnline } from '@/lib/connection';
import type { Billing, ProductId, StoreResult } from '@/types/purchases';

const PLAN_TERM_MS = 30 * 24 * 60 * 60_000;

/** Each Homefold account has a store account of its own, so one device can play a whole family. */
const buyer = () => sessionStore.getState().account?.id;
const ledgerKey = () => `homefold.test-store.${buyer()}`;

const owned = async (): Promise<ProductId[]> =>
  JSON.parse((await AsyncStorage.getItem(ledgerKey())) ?? '[]');

// The plan runs from the moment of asking, so every later receipt is a renewal.
const receiptFor = (productId: ProductId) =>
  `fake:${productId}:${buyer()}:${productId === 'family_plan' ? Date.now() + PLAN_TERM_MS : ''}`;

const everythingOwned = async (): Promise<StoreResult> => ({
  outcome: 'purchased',
  receipts: (await owned()).map(receiptFor),
});

export const billing: Billing = {
  getProducts: async () => [
    { id: 'style_pack', price: '$4.99' },
    { id: 'family_plan', price: '$2.99', period: 'month' },
  ],

  purchase: async (productId) => {
    if (!isOnline()) return { outcome: 'failed' };
    const before = await owned();
    if (!before.includes(productId)) {
      const outcome = await askOutcome();
      if (outcome !== 'purchased') return { outcome };
      await AsyncStorage.setItem(ledgerKey(), JSON.stringify([...before, productId]));
    }
    return { outcome: 'purchased', receipts: [receiptFor(productId)] };
  },

  restore: async () => (isOnline() ? everythingOwned() : { outcome: 'failed' }),

  currentEntitlements: everythingOwned,
};
