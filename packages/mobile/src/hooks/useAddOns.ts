import { getRequestError } from '@fobless/shared';
import type { AddOn, Car, RequestError } from '@fobless/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import type { Billing } from '../platform/Billing';
import { addOnsApi } from '../store/addOnsApi';
import { useAppDispatch } from './useAppStore';
import { useShowToast } from './useToast';

/** The refusals of a restored receipt that belongs to another car, or to none. */
const INAPPLICABLE_RECEIPT_CODES: RequestError['code'][] = [
  'receiptUsed',
  'receiptInvalid',
  'stateConflict',
  'tierUnsupported',
  'commandUnsupported',
];

function useRedeemReceipt(carId: string): (receipt: string) => Promise<Car> {
  const dispatch = useAppDispatch();
  return receipt =>
    dispatch(
      addOnsApi.endpoints.redeemReceipt.initiate({ carId, receipt })
    ).unwrap();
}

function useReportStoreError(): (error: unknown) => null {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const showToast = useShowToast();
  return error => {
    crashReporter.recordError(error);
    showToast({ text: t('addOns.storeFailed'), outcome: 'error' });
    return null;
  };
}

interface AddOnPurchase {
  /** Once paid, a further call sends the same receipt again and charges nothing. */
  purchaseAddOn: () => Promise<void>;
  /** Why a paid add-on is not active yet. */
  activationError: RequestError | null;
}

export function useAddOnPurchase(
  billing: Billing,
  car: Car,
  addOn: AddOn
): AddOnPurchase {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const redeemReceipt = useRedeemReceipt(car.id);
  const reportStoreError = useReportStoreError();
  const [paidReceipt, setPaidReceipt] = useState<string | null>(null);
  const [activationError, setActivationError] = useState<RequestError | null>(
    null
  );

  async function purchaseAddOn(): Promise<void> {
    const receipt =
      paidReceipt ?? (await billing.purchase(addOn).catch(reportStoreError));
    if (receipt === null) {
      return;
    }
    setPaidReceipt(receipt);
    try {
      await redeemReceipt(receipt);
      setActivationError(null);
      showToast({ text: t('addOns.activated'), outcome: 'success' });
    } catch (error) {
      setActivationError(getRequestError(error));
    }
  }

  return { purchaseAddOn, activationError };
}

/** Returns a function that offers each of the store account's receipts to `car`. */
export function useRestorePurchases(
  billing: Billing,
  car: Car
): () => Promise<void> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const redeemReceipt = useRedeemReceipt(car.id);
  const reportStoreError = useReportStoreError();

  /** Resolves to whether the unit has gained an add-on. */
  async function restoreReceipt(receipt: string): Promise<boolean> {
    try {
      const { unit } = await redeemReceipt(receipt);
      return unit.addOns.length > car.unit.addOns.length;
    } catch (error) {
      if (INAPPLICABLE_RECEIPT_CODES.includes(getRequestError(error).code)) {
        return false;
      }
      throw error;
    }
  }

  return async () => {
    const receipts = await billing.restore().catch(reportStoreError);
    if (receipts) {
      const results = await Promise.all(receipts.map(restoreReceipt));
      showToast(
        results.includes(true)
          ? { text: t('addOns.restored'), outcome: 'success' }
          : { text: t('addOns.nothingToRestore'), outcome: 'error' }
      );
    }
  };
}
