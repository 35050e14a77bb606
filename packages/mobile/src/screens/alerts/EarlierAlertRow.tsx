import { joinDetails } from '@fobless/shared';
import type { Alert } from '@fobless/shared';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/Icon';
import { Card, Divider } from '../../components/layout/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../context/FormatContext';
import {
  ALERT_ICONS,
  describeAcknowledgement,
  getAlertTitle,
} from '../../helpers/alertTexts';
import { spacing } from '../../theme/theme';

interface EarlierAlertRowProps {
  alert: Alert;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

/** An acknowledged alert. The rows are separate list items that together look like one card. */
export function EarlierAlertRow({
  alert,
  isFirst,
  isLast,
  onPress,
}: EarlierAlertRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { createdAt } = alert;
  return (
    <Card
      style={[
        styles.card,
        !isFirst && styles.joinedAbove,
        !isLast && styles.joinedBelow,
      ]}
    >
      {!isFirst && <Divider />}
      <ListRow
        leading={<IconTile icon={ALERT_ICONS[alert.type]} />}
        title={getAlertTitle(t, format, alert)}
        subtitle={joinDetails(
          isToday(createdAt)
            ? format.formatTime(createdAt)
            : format.formatDate(createdAt),
          describeAcknowledgement(t, alert)
        )}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  // The margin cancels the list's gap between items.
  joinedAbove: {
    marginTop: -spacing.md,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
