import type { EmergencySummary } from '@fobless/shared';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { describeContactsReached } from '../../helpers/alertTexts';
import type { EmergencyStatement } from '../../helpers/alertTexts';
import { spacing } from '../../theme/theme';

const ICON_PROPS_BY_STATE = {
  sent: { icon: CheckCheck, tone: 'success' },
  pending: { icon: Clock, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
  notConfigured: { icon: Info, tone: 'warning' },
} as const;

interface EmergencyStatementsProps {
  emergency: EmergencySummary;
}

/** Says who outside the app has really been told about a crash. */
export function EmergencyStatements({
  emergency,
}: EmergencyStatementsProps): ReactNode {
  const { t } = useTranslation();
  const { assistanceDeskState } = emergency;
  const statements: EmergencyStatement[] = [
    describeContactsReached(t, emergency),
    {
      text: t(`alerts.emergency.desk.${assistanceDeskState}`),
      state: assistanceDeskState,
    },
  ];
  return (
    <View aria-live="polite" style={styles.list}>
      {statements.map(({ text, state }) => (
        <View key={text} style={styles.statement}>
          <Icon {...ICON_PROPS_BY_STATE[state]} size={18} />
          <Text variant="caption">{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  statement: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
