import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { dateRangeSchema } from '../../helpers/filters';
import type { DateRange } from '../../helpers/periods';
import { useRequestForm } from '../../hooks/useRequestForm';

interface DateRangeFormProps {
  defaultRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function DateRangeForm({
  defaultRange,
  onSubmit,
}: DateRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useRequestForm(dateRangeSchema, defaultRange, onSubmit);
  return (
    <form noValidate onSubmit={form.submit}>
      <Stack>
        <TextField
          type="date"
          label={t('filters.custom.firstDate')}
          {...form.getFieldProps('firstDate')}
        />
        <TextField
          type="date"
          label={t('filters.custom.lastDate')}
          {...form.getFieldProps('lastDate')}
        />
        <Button type="submit" size="large">
          {t('filters.custom.apply')}
        </Button>
      </Stack>
    </form>
  );
}
