import { capitalizeText, joinDetails } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CarSideView } from '../../components/artwork/CarSideView';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useSelectedCar } from '../../hooks/useCars';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSpeechRecognition } from '../../hooks/useSpeechRecognition';
import type { SpeechRecognitionOptions } from '../../hooks/useSpeechRecognition';
import { spacing } from '../../theme/theme';
import { VolumeIndicator } from './VolumeIndicator';

/** Names the car that a command goes to, and warns if the dashboard shows another. */
function TargetCarCard({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedCar = useSelectedCar();
  const isLargeText = useIsLargeText();
  const isOtherCar = selectedCar.id !== car.id;
  const backgroundColor = isOtherCar ? colors.warningSoft : colors.background;
  return (
    <Card accessible style={[styles.targetCar, { backgroundColor }]}>
      {!isLargeText && <CarSideView color={car.color} width={96} />}
      <View style={styles.targetTexts}>
        <Text variant="bodyStrong">{car.name}</Text>
        <Text variant="caption" tone={isOtherCar ? 'warning' : 'neutral'}>
          {isOtherCar
            ? t('voice.notSelectedCar', { carName: selectedCar.name })
            : joinDetails(
                t('voice.defaultCar.title'),
                car.plate.replaceAll(' ', '\u00A0')
              )}
        </Text>
      </View>
    </Card>
  );
}

interface ListeningViewProps extends SpeechRecognitionOptions {
  car: Car;
}

export function ListeningView({
  car,
  ...recognitionOptions
}: ListeningViewProps): ReactNode {
  const { t } = useTranslation();
  const { partialTranscript, volume } =
    useSpeechRecognition(recognitionOptions);
  return (
    <>
      <VolumeIndicator volume={volume} />
      <Text role="heading" variant="heading" isCentered numberOfLines={3}>
        {capitalizeText(partialTranscript) || t('voice.listening')}
      </Text>
      {/* One sentence, so that a screen reader never speaks a valid command. */}
      <Text tone="neutral" isCentered>
        {t('voice.hint')}
      </Text>
      <TargetCarCard car={car} />
    </>
  );
}

const styles = StyleSheet.create({
  targetCar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    padding: spacing.md,
  },
  targetTexts: { flex: 1 },
});
