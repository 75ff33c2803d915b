import { callDatabase } from '../_shared/database.ts';
import { z } from '../_shared/deps.ts';
import { Refusal } from '../_shared/refusal.ts';
import { serveUser } from '../_shared/serve.ts';
import { verifyReceipt } from './verifiers.ts';

const MOST_RECEIPTS = 50;
const LONGEST_RECEIPT = 20_000;

const input = z.object({ receipts: z.array(z.string().max(LONGEST_RECEIPT)).max(MOST_RECEIPTS) });

type Outcome = { recorded: number; packs: string[]; planActive: boolean };

serveUser(input, async (userId, { receipts }) => {
  const purchases = await Promise.all(receipts.map(verifyReceipt));
  const { recorded, ...entitlement } = await callDatabase<Outcome>('record_purchases', {
    p_user_id: userId,
    p_verified: purchases.filter((purchase) => purchase !== null),
  });
  // One bad receipt, such as a relative's on a shared phone, must not block the good ones.
  if (receipts.length > 0 && recorded === 0) throw new Refusal('invalid_receipt');
  return entitlement;
});
