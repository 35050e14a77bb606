import { isStatusStale } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CarTopView } from '../../components/artwork/CarTopView';
import { Icon } from '../../components/Icon';
import { DarkCard } from '../../components/layout/DarkCard';
import { Plate } from '../../components/Plate';
import { PopOnChange } from '../../components/PopOnChange';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { describeFreshness, describeLock } from '../../helpers/statusTexts';
import { useDenialDescription } from '../../hooks/useDenialDescription';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/theme';
import { FuelGauge } from './FuelGauge';

interface CarHeroProps {
  car: Car;
  now: Date;
}

/** The dashboard's main card: lock state, age, the car itself and its fuel. Outside the user's access, it says when that starts. */
export function CarHero({ car, now }: CarHeroProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { status } = car;
  const denial = useDenialDescription(car.access, now);
  const isStale = status === null || isStatusStale(status, now);
  const { label, icon } = status
    ? describeLock(t, status.locked)
    : { label: denial?.title ?? t('status.notAvailable'), icon: Clock };
  const freshTone = status?.locked === false ? 'warning' : undefined;
  const tone = isStale && !denial ? 'neutral' : freshTone;
  const plate = (
    <View>
      <Plate plate={car.plate} />
    </View>
  );

  return (
    <DarkCard style={styles.card}>
      <View style={styles.inset}>
        <View style={styles.header}>
          <View style={styles.lockState}>
            <PopOnChange value={status?.locked}>
              <Icon icon={icon} tone={tone} />
            </PopOnChange>
            <Text role="heading" variant="heading" tone={tone}>
              {label}
            </Text>
          </View>
          {!denial && plate}
        </View>
        <Text variant="caption" tone="neutral">
          {status ? describeFreshness(t, format, status, now) : denial?.message}
        </Text>
      </View>
      <View style={isLargeText && styles.smallCar}>
        <CarTopView color={car.color} status={status} isDimmed={isStale} />
      </View>
      <View style={styles.inset}>
        {denial ? plate : <FuelGauge car={car} isStale={isStale} />}
      </View>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  inset: { paddingHorizontal: spacing.sm },
  // Keeps Lock and Unlock on the first screen.
  smallCar: { alignSelf: 'center', width: '66%' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lockState: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
});
