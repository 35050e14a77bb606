import { CalendarDays, ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Select } from '../../components/Select';
import { useFormat } from '../../context/CarContext';
import { parsePeriod, serializePeriod } from '../../helpers/filters';
import {
  getAdjacentRange,
  getCalendarRange,
  PERIOD_PRESETS,
} from '../../helpers/periods';
import type { DateRange } from '../../helpers/periods';
import { useFilters } from '../../hooks/useFilters';
import { DateRangeForm } from './DateRangeForm';
import styles from './PeriodFilter.module.css';

const CUSTOM_OPTION = 'custom';

function PeriodStepper({ period }: { period: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { today, changeFilters } = useFilters();
  function stepPeriod(direction: -1 | 1): void {
    changeFilters({ period: getAdjacentRange(period, direction) });
  }
  return (
    <div className={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={t('filters.previousPeriod')}
        onClick={() => stepPeriod(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('filters.nextPeriod')}
        onClick={period.lastDate < today ? () => stepPeriod(1) : undefined}
      />
    </div>
  );
}

export function PeriodFilter(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { filters, today, changeFilters } = useFilters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { period } = filters;

  const value = serializePeriod(period);
  const label = period ? formatDateRange(period) : t('filters.allTime');
  const presets = [
    ...PERIOD_PRESETS.map(({ name, unit, offset }) => ({
      value: serializePeriod(getCalendarRange(unit, today, offset)),
      label: t(`filters.presets.${name}`),
    })),
    { value: serializePeriod(null), label: t('filters.allTime') },
  ];
  const isPreset = presets.some(preset => preset.value === value);

  function chooseOption(option: string): void {
    if (option === CUSTOM_OPTION) {
      setIsDialogOpen(true);
    } else {
      changeFilters({ period: parsePeriod(option, today) });
    }
  }

  function applyRange(range: DateRange): void {
    changeFilters({ period: range });
    setIsDialogOpen(false);
  }

  return (
    <div className={styles.filter}>
      <Select
        aria-label={t('filters.period')}
        variant="plain"
        icon={CalendarDays}
        value={value}
        options={[
          ...(isPreset ? [] : [{ value, label }]),
          ...presets,
          { value: CUSTOM_OPTION, label: t('filters.custom.option') },
        ]}
        onChange={chooseOption}
      >
        {label}
      </Select>
      {period && <PeriodStepper period={period} />}
      <Dialog
        isOpen={isDialogOpen}
        title={t('filters.custom.title')}
        onClose={() => setIsDialogOpen(false)}
      >
        <DateRangeForm
          defaultRange={period ?? getCalendarRange('month', today)}
          onSubmit={applyRange}
        />
      </Dialog>
    </div>
  );
}
