import type { Entitlement } from '@/lib/purchases/ownership';
import { callFunction } from '@/lib/request';
import type { Receipt } from '@/types/purchases';

/** The server verifies the receipts and answers with what the family now has. Safe to repeat. */
export const sendReceipts = (receipts: Receipt[]) =>
  callFunction<Entitlement>('check-entitlements', { receipts });
