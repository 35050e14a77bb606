import { pairUnitRequestSchema } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { StepIndicator } from '../../components/StepIndicator';
import { useCarActions, useCars } from '../../hooks/useCars';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { ScreenProps } from '../../navigation/types';
import { UnconfirmedEmailBanner } from '../settings/UnconfirmedEmailBanner';
import { OpenInviteBanner } from '../sharing/OpenInviteBanner';
import { ActivationCard } from './ActivationCard';

/** The first step of pairing: the unit's serial and activation code. */
export function PairUnitScreen({
  navigation,
  route,
}: ScreenProps<'PairUnit'>): ReactNode {
  const { t } = useTranslation();
  const { validatePairing } = useCarActions();
  const isFirstCar = useCars().data?.length === 0;
  const form = useRequestForm({
    schema: pairUnitRequestSchema,
    defaultValues: {
      serial: route.params?.serial ?? '',
      code: route.params?.activationCode ?? '',
    },
    async sendRequest(pairing) {
      navigation.navigate('NewCar', {
        pairing,
        unit: await validatePairing(pairing),
      });
    },
  });

  return (
    <FormScreen
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <StepIndicator step={1} stepCount={2} />
      <FormHeading
        title={t(isFirstCar ? 'cars.empty.title' : 'cars.pairing.unitTitle')}
        message={t('cars.pairing.unitMessage')}
      />
      <ActivationCard />
      <TextField
        control={form.control}
        name="serial"
        kind="code"
        label={t('cars.pairing.serial')}
        {...form.getNextFieldProps('code')}
      />
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('cars.pairing.code')}
        onSubmitEditing={form.submit}
      />
      <UnconfirmedEmailBanner />
      <OpenInviteBanner />
    </FormScreen>
  );
}
