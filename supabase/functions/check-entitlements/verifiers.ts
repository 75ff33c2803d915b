import { verifyFakePurchase } from './fake-store.ts';
import type { Verifier } from './purchase.ts';

/** A store is plugged in by adding its verifier here, under the name that its receipts begin with. */
const VERIFIERS = new Map<string, Verifier>([['fake', verifyFakePurchase]]);

/** Checks a receipt, which is `<store>:<proof>`. */
export const verifyReceipt = async (receipt: string) => {
  const [store, ...proof] = receipt.split(':');
  const purchase = await VERIFIERS.get(store)?.(proof.join(':'));
  return purchase ? { store, ...purchase } : null;
};
