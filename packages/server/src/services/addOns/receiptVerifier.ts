import type { AddOn } from '@fobless/shared';

export interface VerifiedPurchase {
  /** The same for every receipt of one purchase, also a restored one. */
  transactionId: string;
  addOn: AddOn;
}

export interface ReceiptVerifier {
  /**
   * Resolves to null for a receipt that is forged, refunded or for another
   * app. Rejects if the store cannot be reached.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
