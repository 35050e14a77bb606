import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { CarContext } from '../../context/CarContext';
import { useCars, useCarSelection } from '../../hooks/useCars';
import { Page } from './Page';

interface CarGuardProps {
  /** The page's title while there is no car to show. */
  title: string;
  children: ReactNode;
}

function MissingCarState({
  hasOtherCars,
}: {
  hasOtherCars: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return hasOtherCars ? (
    <EmptyState
      icon={Lock}
      title={t('common.unknownCar.title')}
      message={t('common.unknownCar.message')}
    >
      <ButtonLink to="/">{t('common.unknownCar.action')}</ButtonLink>
    </EmptyState>
  ) : (
    <EmptyState
      title={t('common.noCar.title')}
      message={t('common.noCar.message')}
    />
  );
}

/** Renders `children` for the selected car, or says why there is none. */
export function CarGuard({ title, children }: CarGuardProps): ReactNode {
  const cars = useCars();
  const selection = useCarSelection(cars.data);
  if (selection) {
    return <CarContext value={selection}>{children}</CarContext>;
  }
  return (
    <Page title={title}>
      <Card>
        {cars.data ? (
          <MissingCarState hasOtherCars={cars.data.length > 0} />
        ) : (
          <QueryFallback {...cars} />
        )}
      </Card>
    </Page>
  );
}
