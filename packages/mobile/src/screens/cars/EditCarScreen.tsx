import { carDetailsSchema } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useFormat } from '../../context/FormatContext';
import { useCarActions, useSelectedCar } from '../../hooks/useCars';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { ScreenProps } from '../../navigation/types';
import { CarFields } from './CarFields';

export function EditCarScreen({
  navigation,
}: ScreenProps<'EditCar'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormat();
  const car = useSelectedCar();
  const { updateCar } = useCarActions();
  const form = useRequestForm({
    schema: carDetailsSchema,
    defaultValues: {
      name: car.name,
      plate: car.plate,
      make: car.make,
      model: car.model,
      year: formatNumberInput(car.year),
      color: car.color,
      fuelType: car.fuelType,
      tankLitres: formatNumberInput(car.tankLitres),
      fuelPricePerLitre: formatNumberInput(car.fuelPricePerLitre),
      currency: car.currency,
      timeZone: car.timeZone,
    },
    async sendRequest(details) {
      await updateCar(car.id, details);
      navigation.goBack();
    },
  });

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common.save')} />}>
      <CarFields form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
