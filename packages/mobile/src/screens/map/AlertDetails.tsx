import { canViewLocation, joinDetails } from '@fobless/shared';
import type { Alert, Car, Position } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/Icon';
import { Columns } from '../../components/layout/Columns';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import {
  ALERT_ICONS,
  describeAcknowledgement,
  getAlertTitle,
  getAlertTone,
} from '../../helpers/alertTexts';
import { spacing } from '../../theme/theme';
import { AlertActions } from '../alerts/AlertActions';
import { AlertPositionRow } from '../alerts/AlertPositionRow';
import { EmergencyStatements } from '../alerts/EmergencyStatements';
import { SheetHeading } from './SheetHeading';

interface AlertDetailsProps {
  car: Car;
  alert: Alert;
  position: Position | null;
  onShowCar: () => void;
}

export function AlertDetails({
  car,
  alert,
  position,
  onShowCar,
}: AlertDetailsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const needsAttention = alert.acknowledgedAt === null;

  return (
    <>
      <SheetHeading
        leading={
          <IconTile
            icon={ALERT_ICONS[alert.type]}
            tone={getAlertTone(alert)}
            shape="circle"
          />
        }
        title={getAlertTitle(t, format, alert)}
        subtitle={joinDetails(
          alert.carName,
          format.formatDateTime(alert.createdAt),
          !needsAttention && describeAcknowledgement(t, alert)
        )}
      />
      {needsAttention && <Text>{t(`alerts.types.${alert.type}.advice`)}</Text>}
      {needsAttention && <AlertActions car={car} alert={alert} />}
      <AlertPositionRow alert={alert} position={position} />
      {alert.emergency && (
        <View style={styles.statements}>
          <EmergencyStatements emergency={alert.emergency} />
        </View>
      )}
      <View style={styles.links}>
        <Columns>
          {car.access.role === 'owner' && (
            <LinkButton
              icon={Send}
              label={t('alerts.deliveries.title')}
              onPress={() =>
                navigation.navigate('AlertDeliveries', { alertId: alert.id })
              }
            />
          )}
          {canViewLocation(car.access) && (
            <LinkButton
              icon={CarFront}
              label={t('map.showCar')}
              onPress={onShowCar}
            />
          )}
        </Columns>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statements: { marginBottom: spacing.sm },
  links: { marginBottom: -spacing.sm },
});
