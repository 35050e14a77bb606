import { FUEL_TYPES } from '@fobless/shared';
import type { CarDetails, carDetailsSchema } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { SearchableField } from '../../components/forms/SearchableField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { Columns } from '../../components/layout/Columns';
import { SectionTitle } from '../../components/layout/ListCard';
import { Text } from '../../components/Text';
import {
  useCurrencyOptions,
  useTimeZoneOptions,
} from '../../hooks/useRegionalOptions';
import type { RequestForm } from '../../hooks/useRequestForm';
import { ColorPicker } from './ColorPicker';

interface CarFieldsProps {
  form: RequestForm<z.input<typeof carDetailsSchema>, CarDetails>;
}

/** The fields that pairing and editing a car share. */
export function CarFields({ form }: CarFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getNextFieldProps } = form;
  const { field: color } = useController({ control, name: 'color' });
  const currencyOptions = useCurrencyOptions();
  const timeZoneOptions = useTimeZoneOptions();

  return (
    <>
      {color.value && (
        <ColorPicker value={color.value} onChange={color.onChange} />
      )}
      <TextField
        control={control}
        name="name"
        label={t('cars.fields.name')}
        placeholder={t('cars.fields.nameExample')}
        {...getNextFieldProps('make')}
      />
      <Columns>
        <TextField
          control={control}
          name="make"
          kind="name"
          label={t('cars.fields.make')}
          {...getNextFieldProps('model')}
        />
        <TextField
          control={control}
          name="model"
          kind="name"
          label={t('cars.fields.model')}
          {...getNextFieldProps('plate')}
        />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="plate"
          kind="code"
          label={t('cars.fields.plate')}
          {...getNextFieldProps('year')}
        />
        <TextField
          control={control}
          name="year"
          kind="integer"
          label={t('cars.fields.year')}
        />
      </Columns>

      <SectionTitle title={t('cars.fields.costsTitle')} />
      <SegmentedField
        control={control}
        name="fuelType"
        label={t('cars.fields.fuelType')}
        options={FUEL_TYPES.map(value => ({
          value,
          label: t(`cars.fuelTypes.${value}`),
        }))}
      />
      <Columns>
        <TextField
          control={control}
          name="tankLitres"
          kind="decimal"
          label={t('cars.fields.tankLitres')}
        />
        <TextField
          control={control}
          name="fuelPricePerLitre"
          kind="decimal"
          label={t('cars.fields.fuelPrice')}
        />
      </Columns>
      <SearchableField
        control={control}
        name="currency"
        label={t('cars.fields.currency')}
        searchLabel={t('cars.currencySearch.label')}
        noMatchHint={t('cars.currencySearch.noMatch')}
        source={currencyOptions}
      />
      <SearchableField
        control={control}
        name="timeZone"
        label={t('cars.fields.timeZone')}
        searchLabel={t('cars.timeZoneSearch.label')}
        noMatchHint={t('cars.timeZoneSearch.noMatch')}
        source={timeZoneOptions}
      />
      <Text variant="caption" tone="neutral">
        {t('cars.fields.costsHint')}
      </Text>
    </>
  );
}
