import type { Car } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useCarActions } from '../../hooks/useCars';
import { useSheet } from '../../hooks/useSheet';
import { ExportLogbookButton } from './ExportLogbookButton';

interface DeleteCarRowProps {
  car: Car;
}

export function DeleteCarRow({ car }: DeleteCarRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteCar } = useCarActions();
  const sheet = useSheet();

  async function confirmDeletion(): Promise<void> {
    const activation = await deleteCar(car.id);
    navigation.reset({
      index: 1,
      routes: [{ name: 'CarList' }, { name: 'CarDeleted', params: activation }],
    });
  }

  return (
    <>
      <ListRow
        tone="danger"
        title={t('cars.delete.action')}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        icon={Trash}
        title={t('cars.delete.title', { carName: car.name })}
        message={t('cars.delete.message')}
        confirmLabel={t('cars.delete.confirm')}
        onConfirm={confirmDeletion}
      >
        {car.status?.immobilized && (
          <Banner
            icon={ShieldBan}
            tone="warning"
            title={t('cars.delete.immobilizedWarning')}
          />
        )}
        <ExportLogbookButton carId={car.id} />
      </ConfirmSheet>
    </>
  );
}
