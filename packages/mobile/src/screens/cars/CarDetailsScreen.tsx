import { getUnitRefusal } from '@fobless/shared';
import type { Car, Unit } from '@fobless/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormat } from '../../context/FormatContext';
import { useAction } from '../../hooks/useAction';
import { useCarActions, useSelectedCar } from '../../hooks/useCars';
import { useTimeZoneOptions } from '../../hooks/useRegionalOptions';
import type { ScreenProps } from '../../navigation/types';
import { RemoveAccessRow } from '../sharing/RemoveAccessRow';
import { CarIdentity } from './CarIdentity';
import { DeleteCarRow } from './DeleteCarRow';

function StartPermitSection({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const { updateCar } = useCarActions();
  const update = useAction((isStartPermitRequired: boolean) =>
    updateCar(car.id, { isStartPermitRequired })
  );
  return (
    <ListCard
      title={t('dashboard.security')}
      footnote={t('cars.startPermit.explanation')}
    >
      <SwitchRow
        title={t('cars.startPermit.title')}
        isOn={car.isStartPermitRequired}
        onChange={update.run}
        isLoading={update.isRunning}
      />
    </ListCard>
  );
}

function CostsSection({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormat();
  const timeZoneOptions = useTimeZoneOptions();
  const price = formatNumberInput(car.fuelPricePerLitre);
  return (
    <ListCard title={t('cars.fields.costsTitle')}>
      <ListRow
        title={t('cars.fields.fuelType')}
        value={t(`cars.fuelTypes.${car.fuelType}`)}
      />
      <ListRow
        title={t('cars.fields.tankLitres')}
        value={formatNumberInput(car.tankLitres) || t('common.notSet')}
      />
      <ListRow
        title={t('cars.fields.fuelPrice')}
        value={price ? `${price} ${car.currency}` : t('common.notSet')}
      />
      <ListRow
        title={t('cars.fields.timeZone')}
        value={timeZoneOptions.getLabel(car.timeZone)}
      />
    </ListCard>
  );
}

function UnitSection({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard title={t('cars.unit.title')}>
      <ListRow
        title={t('cars.unit.connection')}
        trailing={
          <Badge
            tone={unit.online ? 'success' : 'neutral'}
            label={t(unit.online ? 'cars.unit.online' : 'cars.unit.offline')}
          />
        }
      />
      <ListRow
        title={t('cars.unit.tier')}
        value={t(`cars.tiers.${unit.tier}`)}
      />
      <ListRow title={t('cars.pairing.serial')} value={unit.serial} />
      <ListRow
        title={t('cars.unit.firmware')}
        value={unit.firmware || t('status.unknown')}
      />
    </ListCard>
  );
}

export function CarDetailsScreen({
  navigation,
}: ScreenProps<'CarDetails'>): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  const isOwner = car.access.role === 'owner';
  const supportsPermits = getUnitRefusal(car.unit, 'startPermit') === null;

  return (
    <ScrollScreen>
      <Card>
        <CarIdentity car={car} />
        {isOwner && (
          <Button
            variant="soft"
            icon={Pencil}
            label={t('cars.details.edit')}
            onPress={() => navigation.navigate('EditCar')}
          />
        )}
      </Card>
      {isOwner && supportsPermits && <StartPermitSection car={car} />}
      <CostsSection car={car} />
      <UnitSection unit={car.unit} />
      {isOwner && (
        <ListCard>
          <ListRow
            title={t('sharing.transfer.title')}
            onPress={() => navigation.navigate('TransferCar')}
          />
          <DeleteCarRow car={car} />
        </ListCard>
      )}
      {car.access.role === 'driver' && (
        <ListCard>
          <RemoveAccessRow
            accessId={car.access.id}
            action="leave"
            name={car.name}
          />
        </ListCard>
      )}
    </ScrollScreen>
  );
}
