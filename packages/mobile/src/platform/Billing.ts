import type { AddOn } from '@fobless/shared';

/**
 * In-app purchases. A receipt is opaque text, and activates nothing until the
 * server has verified it. Both methods reject if the store fails.
 */
export interface Billing {
  /** Shows the store's payment sheet. Resolves to the receipt, or to null if the user cancels. */
  purchase(addOn: AddOn): Promise<string | null>;
  /** Resolves to the receipts of the store account's earlier purchases. */
  restore(): Promise<string[]>;
}
