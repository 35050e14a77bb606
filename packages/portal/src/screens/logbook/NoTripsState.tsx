import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useFilterReset } from '../../hooks/useFilterReset';

export function NoTripsState(): ReactNode {
  const { t } = useTranslation();
  const reset = useFilterReset();
  return (
    <Card>
      {reset ? (
        <EmptyState
          icon={reset.icon}
          title={reset.title}
          message={reset.message}
        >
          <Button variant="soft" onClick={reset.resetFilters}>
            {reset.actionLabel}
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
