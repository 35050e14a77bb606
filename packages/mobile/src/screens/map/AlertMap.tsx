import { canViewLocation } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadingState } from '../../components/LoadingState';
import { ListSkeleton } from '../../components/Skeleton';
import { findPosition, getRegion } from '../../helpers/mapGeometry';
import { useAlert } from '../../hooks/useAlerts';
import { AlertDetails } from './AlertDetails';
import { MapLayout } from './MapLayout';
import { AlertMarker } from './markers';

interface AlertMapProps {
  car: Car;
  alertId: string;
  onBack: () => void;
  onShowCar: () => void;
}

/** Where an alert happened. It leaves the user's location out, so that no permission dialog covers an alarm. */
export function AlertMap({
  car,
  alertId,
  onBack,
  onShowCar,
}: AlertMapProps): ReactNode {
  const { t } = useTranslation();
  const { data: alert, error, refetch } = useAlert(alertId);
  // A cached alert can outlast the permission with which it was loaded.
  const position =
    alert && canViewLocation(car.access) ? findPosition(alert) : null;
  const details = alert && (
    <AlertDetails
      car={car}
      alert={alert}
      position={position}
      onShowCar={onShowCar}
    />
  );

  if (alert && position) {
    return (
      <MapLayout
        target={{
          id: alert.id,
          position,
          label: t(`alerts.types.${alert.type}.title`),
          content: <AlertMarker alert={alert} />,
        }}
        userPosition={null}
        region={getRegion(position)}
        onBack={onBack}
      >
        {details}
      </MapLayout>
    );
  }
  return (
    <>
      <ScreenHeader title={t('map.title')} />
      <ScrollScreen>
        {details && <Card>{details}</Card>}
        {!details && (
          <LoadingState error={error} onRetry={refetch}>
            <ListSkeleton rowCount={3} />
          </LoadingState>
        )}
      </ScrollScreen>
    </>
  );
}
