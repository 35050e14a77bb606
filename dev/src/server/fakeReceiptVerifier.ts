import type { ReceiptVerifier } from '@fobless/server/services/addOns/receiptVerifier';
import { addOnSchema } from '@fobless/shared';

const RECEIPT_PATTERN = /^fake:(\w+):.+$/;

/** Accepts the receipts of `FakeBilling`, which are `fake:<add-on>:<any id>`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const addOnName = RECEIPT_PATTERN.exec(receipt)?.[1];
    const { data: addOn } = addOnSchema.safeParse(addOnName);
    return Promise.resolve(addOn ? { transactionId: receipt, addOn } : null);
  },
};
