import { ALERT_TYPES } from '@fobless/shared';
import type { Alert } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ALERT_ICONS, getAlertTone } from '../../helpers/alertTexts';
import { useUnacknowledgedAlerts } from '../../hooks/useAlerts';
import { useOpenCar } from '../../hooks/useOpenCar';

/** Returns one alert for each car: the one whose type comes first in `ALERT_TYPES`. */
function listMostUrgentAlerts(alerts: Alert[]): Alert[] {
  const sortedAlerts = ALERT_TYPES.flatMap(type =>
    alerts.filter(alert => alert.type === type)
  );
  return sortedAlerts.filter(
    alert => alert === sortedAlerts.find(({ carId }) => carId === alert.carId)
  );
}

interface OtherCarBannersProps {
  /** The car whose feed is open. */
  carId: string;
}

/** Points to the user's other cars that need attention, which the open feed does not show. */
export function OtherCarBanners({ carId }: OtherCarBannersProps): ReactNode {
  const { t } = useTranslation();
  const openCar = useOpenCar();
  const { data: alerts = [] } = useUnacknowledgedAlerts();

  return listMostUrgentAlerts(
    alerts.filter(alert => alert.carId !== carId)
  ).map(alert => (
    <Banner
      key={alert.carId}
      icon={ALERT_ICONS[alert.type]}
      tone={getAlertTone(alert)}
      title={alert.carName}
      message={t(`alerts.types.${alert.type}.title`)}
      action={{
        label: t('alerts.switchCar'),
        onPress: () =>
          openCar(alert.carId, [
            { name: 'CarTabs', params: { screen: 'Alerts' } },
          ]),
      }}
    />
  ));
}
