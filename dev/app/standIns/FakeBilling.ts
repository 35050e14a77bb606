import type { Billing } from '@fobless/mobile/src/platform/Billing';
import type { AddOn } from '@fobless/shared';

/** A store that charges nothing. Only `fakeReceiptVerifier` accepts its receipts. */
export class FakeBilling implements Billing {
  private readonly receipts: string[] = [];

  purchase(addOn: AddOn): Promise<string> {
    const receipt = `fake:${addOn}:${Math.random()}`;
    this.receipts.push(receipt);
    return Promise.resolve(receipt);
  }

  restore(): Promise<string[]> {
    return Promise.resolve([...this.receipts]);
  }
}
