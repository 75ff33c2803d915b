import { useReceiptDelivery } from '@/hooks/purchases/use-receipts';

/** Keeps the server up to date with the store, whichever screen is open. */
export const ReceiptCourier = () => {
  useReceiptDelivery();
  return null;
};
