import type { UnitActivation } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { DarkCard } from '../../components/layout/DarkCard';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

const MASKED_ACTIVATION: UnitActivation = {
  serial: 'FB-••••-••••',
  activationCode: '••••-••••-••••',
};

interface ActivationCardProps {
  /** Without it, the card illustrates where to find the two codes. */
  activation?: UnitActivation;
}

export function ActivationCard({ activation }: ActivationCardProps): ReactNode {
  const { t } = useTranslation();
  const { serial, activationCode } = activation ?? MASKED_ACTIVATION;
  const codes = [
    { label: t('cars.pairing.serial'), value: serial },
    { label: t('cars.pairing.code'), value: activationCode },
  ];
  return (
    <DarkCard aria-hidden={!activation} style={styles.card}>
      <View style={styles.heading}>
        <Logo size={30} />
        <Text variant="bodyStrong">{t('cars.pairing.card')}</Text>
      </View>
      {codes.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption" tone="neutral">
            {label}
          </Text>
          <Text variant="heading" selectable={activation !== undefined}>
            {value}
          </Text>
        </View>
      ))}
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 20 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
