import { joinDetails } from '@fobless/shared';
import type { Alert, Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../context/FormatContext';
import {
  ALERT_ICONS,
  describeAlertTime,
  getAlertTitle,
  getAlertTone,
} from '../../helpers/alertTexts';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/theme';
import { AlertActions } from './AlertActions';
import { EmergencyStatements } from './EmergencyStatements';

interface AlertCardProps {
  car: Car;
  alert: Alert;
  now: Date;
  onPress: () => void;
}

/** An alert that needs attention. */
export function AlertCard({
  car,
  alert,
  now,
  onPress,
}: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconTile icon={ALERT_ICONS[alert.type]} tone={getAlertTone(alert)} />
        }
        title={getAlertTitle(t, format, alert)}
        subtitle={joinDetails(
          alert.carName,
          describeAlertTime(format, alert, now)
        )}
        trailing={
          alert.severity === 'critical' &&
          !isNarrow && <Badge tone="danger" label={t('alerts.critical')} />
        }
        onPress={onPress}
      />
      {alert.emergency && (
        <View style={styles.statements}>
          <EmergencyStatements emergency={alert.emergency} />
        </View>
      )}
      <AlertActions car={car} alert={alert} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  statements: { marginBottom: spacing.md },
});
