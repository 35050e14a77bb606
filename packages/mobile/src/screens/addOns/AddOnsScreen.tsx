import { ADD_ONS } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { usePlatform } from '../../context/PlatformContext';
import { useServerInfo } from '../../hooks/useAccount';
import { useCarsRefresh, useSelectedCar } from '../../hooks/useCars';
import { sizes } from '../../theme/theme';
import { AddOnCard } from './AddOnCard';
import { OperatorContactSection, RequestButton } from './OperatorContact';
import { PurchaseButton, RestoreButton } from './PurchaseButtons';

export function AddOnsScreen(): ReactNode {
  const { t } = useTranslation();
  const platform = usePlatform();
  const car = useSelectedCar();
  const cars = useCarsRefresh();
  const serverInfo = useServerInfo();
  const isLoading = !serverInfo.data && !serverInfo.error;
  // Nothing is sold for a server that would refuse the receipt.
  const billing = serverInfo.data?.isBillingConfigured
    ? platform.billing
    : null;
  const operatorEmail = billing ? undefined : serverInfo.data?.operatorEmail;

  return (
    <ScrollScreen
      onRefresh={() => Promise.all([cars.refetch(), serverInfo.refetch()])}
    >
      <ConnectionBanner
        error={serverInfo.error ?? cars.error}
        message={t('addOns.needsConnection')}
      />
      {ADD_ONS.map(addOn => (
        <AddOnCard key={addOn} car={car} addOn={addOn}>
          {isLoading && (
            <Skeleton>
              <SkeletonBlock height={sizes.button} />
            </Skeleton>
          )}
          {billing && (
            <PurchaseButton billing={billing} car={car} addOn={addOn} />
          )}
          {operatorEmail !== undefined && (
            <RequestButton
              operatorEmail={operatorEmail}
              car={car}
              addOn={addOn}
            />
          )}
        </AddOnCard>
      ))}
      {billing && <RestoreButton billing={billing} car={car} />}
      {operatorEmail !== undefined && (
        <OperatorContactSection operatorEmail={operatorEmail} car={car} />
      )}
    </ScrollScreen>
  );
}
