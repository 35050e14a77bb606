import type { CarColor } from '@fobless/shared';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CarSideView } from '../../components/artwork/CarSideView';
import { Icon } from '../../components/Icon';
import { DarkCard } from '../../components/layout/DarkCard';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

interface RecognitionIntroProps {
  carColor: CarColor;
}

export function RecognitionIntro({
  carColor,
}: RecognitionIntroProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DarkCard style={styles.card}>
      <View style={styles.artwork}>
        <Icon icon={Smartphone} size={36} />
        <Icon icon={BluetoothConnected} size={28} tone="primary" />
        <View style={styles.car}>
          <CarSideView color={carColor} width="100%" />
        </View>
      </View>
      <Text role="heading" variant="heading">
        {t('trips.recognition.heading')}
      </Text>
      <Text variant="caption" tone="neutral">
        {t('trips.recognition.message')}
      </Text>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.md,
  },
  car: { flex: 1, maxWidth: 210 },
});
