/** What a store confirms. `transactionId` stays the same when a subscription renews. */
type Purchase =
  | { productId: 'style_pack'; transactionId: string }
  | { productId: 'family_plan'; transactionId: string; expiresAt: Date };

/** Returns null for a proof that the store rejects, and throws when the store cannot be asked. */
export type Verifier = (proof: string) => Promise<Purchase | null>;
