import { isCostKnown, isFuelKnown } from '@fobless/shared';
import type { TripTotals } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../components/layout/TileGrid';
import { useFormat } from '../../context/FormatContext';
import { useTripFormat } from '../../hooks/useTripFormat';
import { FigureTile } from './FigureTile';
import { MissingCostNote } from './MissingCostNote';

interface PeriodTotalsProps {
  totals: TripTotals;
  currency: string;
}

export function PeriodTotals({
  totals,
  currency,
}: PeriodTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatMoney } = useFormat();
  const { formatFuel } = useTripFormat();
  return (
    <>
      <TileGrid>
        <FigureTile
          label={t('trips.units.consumption')}
          value={totals.litresPer100Km}
          formatValue={value => formatNumber(value, 1)}
        />
        <FigureTile
          label={t('trips.figures.fuel')}
          value={isFuelKnown(totals) ? totals.fuelLitres : null}
          formatValue={formatFuel}
        />
        <FigureTile
          label={t('trips.figures.cost')}
          value={isCostKnown(totals) ? totals.cost : null}
          formatValue={cost => formatMoney(cost, currency)}
        />
      </TileGrid>
      <MissingCostNote tripCount={totals.tripCountWithoutCost} />
    </>
  );
}
