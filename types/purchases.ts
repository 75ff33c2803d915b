export type ProductId = 'style_pack' | 'family_plan';

export type Product = {
  id: ProductId;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** How often a subscription renews. */
  period?: 'month' | 'year';
};

/** `<store>:<proof>`. Only the server's verifier for that store reads the proof. */
export type Receipt = string;

export type StoreResult =
  { outcome: 'purchased'; receipts: Receipt[] } | { outcome: 'cancelled' } | { outcome: 'failed' };

/** What the app needs from a store. docs/purchases.md says how to connect one. */
export type Billing = {
  /** What is on sale. Rejects when the store cannot be reached. */
  getProducts(): Promise<Product[]>;
  /** For a product that is already owned, gives its receipt again without a charge. */
  purchase(productId: ProductId): Promise<StoreResult>;
  /** The receipts of everything owned, which may be none. The store may ask for a sign-in. */
  restore(): Promise<StoreResult>;
  /** The same as `restore`, but never shows anything. */
  currentEntitlements(): Promise<StoreResult>;
};
