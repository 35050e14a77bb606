import {
  carDetailsSchema,
  getUnitRefusal,
  joinDetails,
  reportAs,
} from '@fobless/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { StepIndicator } from '../../components/StepIndicator';
import { usePlatform } from '../../context/PlatformContext';
import { getAddOnName } from '../../helpers/addOnTexts';
import { useCarActions } from '../../hooks/useCars';
import { useOpenCar } from '../../hooks/useOpenCar';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { ScreenProps } from '../../navigation/types';
import { CarFields } from '../cars/CarFields';

// The start permit has no default: with the wrong one, the car would not start.
const detailsWithPermitChoiceSchema = carDetailsSchema.refine(
  details => details.isStartPermitRequired !== undefined,
  {
    path: ['isStartPermitRequired'],
    when: () => true,
    ...reportAs('required'),
  }
);

/** The second step of pairing: the car's details. */
export function NewCarScreen({ route }: ScreenProps<'NewCar'>): ReactNode {
  const { pairing, unit } = route.params;
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { createCar } = useCarActions();
  const openCar = useOpenCar();
  const supportsPermits = getUnitRefusal(unit, 'startPermit') === null;
  const form = useRequestForm({
    schema: supportsPermits ? detailsWithPermitChoiceSchema : carDetailsSchema,
    defaultValues: {
      name: '',
      plate: '',
      make: '',
      model: '',
      year: '',
      color: 'white',
      fuelType: 'petrol',
      tankLitres: '',
      fuelPricePerLitre: '',
      currency: device.getCurrency(),
      timeZone: device.getTimeZone(),
      isStartPermitRequired: undefined,
    },
    async sendRequest(details) {
      const car = await createCar({ ...pairing, ...details });
      openCar(car.id);
    },
  });

  return (
    <FormScreen
      footer={<SubmitButton form={form} label={t('cars.pairing.submit')} />}
    >
      <StepIndicator step={2} stepCount={2} />
      <FormHeading
        title={t('cars.pairing.carTitle')}
        message={t('cars.pairing.carMessage')}
      />
      <Banner
        icon={CircleCheck}
        tone="success"
        title={t('cars.pairing.unitFound', {
          tier: t(`cars.tiers.${unit.tier}`),
        })}
        message={joinDetails(
          ...unit.addOns.map(addOn => getAddOnName(t, unit, addOn))
        )}
      />
      <CarFields form={form} />
      {supportsPermits && (
        <SegmentedField
          control={form.control}
          name="isStartPermitRequired"
          label={t('cars.startPermit.title')}
          hint={t('cars.startPermit.explanation')}
          options={[
            { value: false, label: t('common.no') },
            { value: true, label: t('common.yes') },
          ]}
        />
      )}
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
