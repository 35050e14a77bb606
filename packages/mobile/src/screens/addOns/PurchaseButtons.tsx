import type { Car } from '@fobless/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAddOnPurchase, useRestorePurchases } from '../../hooks/useAddOns';
import { useIsOnline } from '../../hooks/useRuntime';
import type { Billing } from '../../platform/Billing';
import type { AddOnProps } from './AddOnCard';

interface BillingProps {
  billing: Billing;
  car: Car;
}

export function PurchaseButton({
  billing,
  car,
  addOn,
}: BillingProps & AddOnProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { purchaseAddOn, activationError } = useAddOnPurchase(
    billing,
    car,
    addOn
  );
  const purchase = useAction(purchaseAddOn);
  return (
    <>
      {activationError && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title={t('addOns.activationFailed.title')}
          message={t('addOns.activationFailed.message', {
            reason: t(`errors.${activationError.code}`),
          })}
        />
      )}
      <Button
        label={t(activationError ? 'addOns.activate' : `addOns.buy.${addOn}`)}
        onPress={purchase.run}
        isLoading={purchase.isRunning}
        isDisabled={!isOnline}
      />
    </>
  );
}

export function RestoreButton({ billing, car }: BillingProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const restore = useAction(useRestorePurchases(billing, car));
  return (
    <>
      <Button
        variant="surface"
        label={t('addOns.restore')}
        onPress={restore.run}
        isLoading={restore.isRunning}
        isDisabled={!isOnline}
      />
      <Text variant="caption" tone="neutral" isCentered>
        {t('addOns.purchaseFootnote')}
      </Text>
    </>
  );
}
