import { Info } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSelectedCar } from '../../context/CarContext';

/** Tells anyone but the owner that the totals and the export are not the whole logbook. */
export function ScopeBanner(): ReactNode {
  const { t } = useTranslation();
  const { role, permissions } = useSelectedCar().car.access;
  const scope = permissions.includes('viewStats') ? 'sinceAccess' : 'ownTrips';
  return (
    role !== 'owner' && (
      <Banner
        tone="neutral"
        icon={Info}
        message={t(`logbook.scope.${scope}`)}
      />
    )
  );
}
