import { UNKNOWN_DRIVER } from '@fobless/shared';
import { CalendarSearch, CircleCheck, ListFilter } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { Filters } from '../../helpers/filters';
import { useFilters } from '../../hooks/useFilters';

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

/** Offers to drop the filter that may be hiding the trips. */
export function NoTripsState(): ReactNode {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  const filterGroup = findActiveFilterGroup(filters);
  return (
    <Card>
      {filterGroup ? (
        <EmptyState
          icon={RESETS_BY_FILTER_GROUP[filterGroup].icon}
          title={t(`logbook.empty.${filterGroup}.title`)}
          message={t(`logbook.empty.${filterGroup}.message`)}
        >
          <Button
            variant="soft"
            onClick={() =>
              changeFilters(RESETS_BY_FILTER_GROUP[filterGroup].changes)
            }
          >
            {t(`logbook.empty.${filterGroup}.action`)}
          </Button>
        </EmptyState>
      ) : (
        <EmptyState
          title={t('logbook.empty.title')}
          message={t('logbook.empty.message')}
        />
      )}
    </Card>
  );
}
