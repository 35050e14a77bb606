import { capitalizeText, isStatusStale, joinDetails } from '@fobless/shared';
import type { Car, CarStatus } from '@fobless/shared';
import type { LucideIcon } from 'lucide-react-native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Clock from 'lucide-react-native/icons/clock';
import Fuel from 'lucide-react-native/icons/fuel';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Card, Divider } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../context/FormatContext';
import { describeEngine, describeLock } from '../../helpers/statusTexts';
import { useCar } from '../../hooks/useCars';
import { useDenialDescription } from '../../hooks/useDenialDescription';
import { useNow } from '../../hooks/useNow';
import { useOpenCar } from '../../hooks/useOpenCar';
import { useTermsFormat } from '../../hooks/useTermsFormat';
import { sizes, spacing } from '../../theme/theme';
import { CarIdentity } from './CarIdentity';

interface ReadingProps {
  icon: LucideIcon;
  label: string;
  value: string | null;
}

function Reading({ icon, label, value }: ReadingProps): ReactNode {
  const { t } = useTranslation();
  const text = value ?? t('status.unknown');
  return (
    <View role="group" aria-label={`${label}: ${text}`} style={styles.reading}>
      <Icon icon={icon} size={sizes.smallIcon} tone="neutral" />
      <Text variant="caption" tone="neutral">
        {text}
      </Text>
    </View>
  );
}

interface StatusProps {
  status: CarStatus;
  now: Date;
}

function StatusBadges({ status, now }: StatusProps): ReactNode {
  const { t } = useTranslation();
  const staleStyle = isStatusStale(status, now) && { tone: 'neutral' as const };
  return (
    <>
      <Badge {...describeLock(t, status.locked)} {...staleStyle} />
      <Badge {...describeEngine(t, status)} {...staleStyle} />
      {status.immobilized && (
        <Badge icon={ShieldBan} tone="danger" label={t('status.immobilized')} />
      )}
    </>
  );
}

function StatusReadings({ status, now }: StatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatVoltage, formatAge, formatDateTime } =
    useFormat();
  const { fuelPct, batteryV, updatedAt } = status;
  if (updatedAt === null) {
    return (
      <Reading
        icon={Clock}
        label={t('status.lastSeen')}
        value={t('status.awaitingFirstReport')}
      />
    );
  }
  const age = formatAge(updatedAt, now);
  return (
    <View style={styles.splitRow}>
      <View style={styles.readings}>
        <Reading
          icon={Fuel}
          label={t('status.fuel')}
          value={fuelPct === null ? null : formatPercent(fuelPct)}
        />
        <Reading
          icon={BatteryMedium}
          label={t('status.battery')}
          value={batteryV === null ? null : formatVoltage(batteryV)}
        />
      </View>
      <Text variant="caption" tone="neutral">
        {isStatusStale(status, now)
          ? `${formatDateTime(updatedAt)}, ${age}`
          : capitalizeText(age)}
      </Text>
    </View>
  );
}

function CarCardContent({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const openCar = useOpenCar();
  const now = useNow();
  const { status, unit, access } = car;
  const denial = useDenialDescription(access, now);
  const { formatValidity } = useTermsFormat();
  return (
    <Touchable onPress={() => openCar(car.id)}>
      <Card>
        <CarIdentity car={car} />
        <View style={styles.splitRow}>
          <View style={styles.badges}>
            {status?.updatedAt && <StatusBadges status={status} now={now} />}
            {denial && <Badge icon={Clock} label={denial.title} />}
          </View>
          <Badge
            label={t(`cars.tiers.${unit.tier}`)}
            tone={unit.tier === 'exclusive' ? 'primary' : 'neutral'}
          />
        </View>
        <Divider />
        {status && <StatusReadings status={status} now={now} />}
        {access.role !== 'owner' && (
          <Reading
            icon={UserRound}
            label={t('sharing.yourAccess')}
            value={joinDetails(
              t(`sharing.roles.${access.role}`),
              formatValidity(access)
            )}
          />
        )}
      </Card>
    </Touchable>
  );
}

interface CarCardProps {
  carId: string;
}

/** One car of the list. A status event renders only its own card again. */
export const CarCard = memo(function CarCard({
  carId,
}: CarCardProps): ReactNode {
  const car = useCar(carId);
  return car && <CarCardContent car={car} />;
});

const styles = StyleSheet.create({
  badges: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  readings: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 6,
  },
});
