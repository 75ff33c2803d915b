import type { Billing } from '@/types/purchases';

/**
 * The app's store. None is connected, so nothing is on sale.
 * metro.config.js puts a test store in this module's place in development.
 */
export const billing: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ outcome: 'failed' }),
  restore: async () => ({ outcome: 'purchased', receipts: [] }),
  currentEntitlements: async () => ({ outcome: 'purchased', receipts: [] }),
};
