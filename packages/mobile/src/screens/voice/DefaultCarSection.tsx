import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarSideView } from '../../components/artwork/CarSideView';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useAccountActions } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCars } from '../../hooks/useCars';
import { useDefaultCar } from '../../hooks/useDefaultCar';
import { useSheet } from '../../hooks/useSheet';

export function DefaultCarSection(): ReactNode {
  const { t } = useTranslation();
  const { data: cars = [] } = useCars();
  const defaultCar = useDefaultCar();
  const { updateUser } = useAccountActions();
  const update = useAction((defaultCarId: string) =>
    updateUser({ defaultCarId })
  );
  const sheet = useSheet();

  return (
    <>
      <ListCard
        footnote={t(
          defaultCar ? 'voice.defaultCar.footnote' : 'voice.defaultCar.noneHint'
        )}
      >
        <ListRow
          leading={<Icon icon={CarFront} />}
          title={t('voice.defaultCar.title')}
          value={defaultCar?.name ?? t('voice.defaultCar.none')}
          onPress={defaultCar && sheet.openSheet}
        />
      </ListCard>
      <OptionSheet
        {...sheet.sheetProps}
        title={t('voice.defaultCar.title')}
        options={cars.map(car => ({
          value: car.id,
          label: car.name,
          leading: <CarSideView color={car.color} width={80} />,
        }))}
        value={defaultCar?.id}
        onChange={update.run}
      />
    </>
  );
}
