import { UNKNOWN_DRIVER } from '@fobless/shared';
import { CalendarSearch, CircleCheck, ListFilter } from 'lucide-react';
import type { LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { Filters } from '../helpers/filters';
import { useFilters } from './useFilters';

interface FilterReset {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
  resetFilters: () => void;
}

const CLEARED_FILTERS = { driverUserId: undefined, purpose: undefined };

const RESETS_BY_FILTER_GROUP = {
  // These two list incomplete trips, so an empty list is a success.
  unsetPurpose: { icon: CircleCheck, changes: CLEARED_FILTERS },
  unknownDriver: { icon: CircleCheck, changes: CLEARED_FILTERS },
  filters: { icon: ListFilter, changes: CLEARED_FILTERS },
  period: { icon: CalendarSearch, changes: { period: null } },
};

function findActiveFilterGroup({
  driverUserId,
  purpose,
  period,
}: Filters): keyof typeof RESETS_BY_FILTER_GROUP | null {
  if (purpose === 'unset' && !driverUserId) {
    return 'unsetPurpose';
  }
  if (driverUserId === UNKNOWN_DRIVER && !purpose) {
    return 'unknownDriver';
  }
  if (driverUserId ?? purpose) {
    return 'filters';
  }
  return period ? 'period' : null;
}

/** Says which filter leaves no trips, and offers to drop it. Null if no filter is set. */
export function useFilterReset(): FilterReset | null {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  const filterGroup = findActiveFilterGroup(filters);
  if (!filterGroup) {
    return null;
  }
  const { icon, changes } = RESETS_BY_FILTER_GROUP[filterGroup];
  return {
    icon,
    title: t(`logbook.empty.${filterGroup}.title`),
    message: t(`logbook.empty.${filterGroup}.message`),
    actionLabel: t(`logbook.empty.${filterGroup}.action`),
    resetFilters: () => changeFilters(changes),
  };
}
