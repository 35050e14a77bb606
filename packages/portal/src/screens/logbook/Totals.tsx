import { apportionInteger, isCostKnown, TRIP_PURPOSES } from '@fobless/shared';
import type { LogbookTotals, RemoteData, TripPurpose } from '@fobless/shared';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Skeleton } from '../../components/Skeleton';
import { useFormat } from '../../context/CarContext';
import { useFilters } from '../../hooks/useFilters';
import type { Tone } from '../../theme/Tone';
import styles from './Totals.module.css';

const TILE_COUNT = 6;

interface TileProps {
  label: ReactNode;
  value: ReactNode;
  detail?: ReactNode;
  tone?: Tone;
}

function Tile({ label, value, detail, tone }: TileProps): ReactNode {
  return (
    <div className={styles.tile} data-tone={tone}>
      <dt>{label}</dt>
      <dd className={styles.value}>{value}</dd>
      {detail && <dd>{detail}</dd>}
    </div>
  );
}

/** Links to the trips without a purpose, unless they are already listed. */
function UnsetTripCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { filters, getLogbookLink } = useFilters();
  if (filters.purpose === 'unset') {
    return t('logbook.tripCount', { count });
  }
  return (
    <Link className="stretched-link" to={getLogbookLink({ purpose: 'unset' })}>
      {t('logbook.totals.review', { count })}
      <ArrowRight size={14} />
    </Link>
  );
}

function TotalTiles({ totals }: { totals: LogbookTotals }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { byPurpose, tripCountWithoutCost } = totals;
  const hasUnsetTrips = byPurpose.unset.tripCount > 0;
  const percents = apportionInteger(
    100,
    TRIP_PURPOSES.map(purpose => byPurpose[purpose].distanceKm)
  );

  function getPurposeTileProps(purpose: TripPurpose): TileProps {
    const percent = percents[TRIP_PURPOSES.indexOf(purpose)] ?? 0;
    return {
      label: t(`logbook.totals.purposes.${purpose}`),
      value: format.formatDistance(byPurpose[purpose].distanceKm),
      detail: format.formatPercent(percent),
    };
  }

  return (
    <>
      <Tile
        label={t('logbook.fields.distance')}
        value={format.formatDistance(totals.distanceKm)}
        detail={t('logbook.tripCount', { count: totals.tripCount })}
      />
      <Tile {...getPurposeTileProps('business')} />
      <Tile {...getPurposeTileProps('private')} />
      {hasUnsetTrips ? (
        <Tile
          {...getPurposeTileProps('unset')}
          tone="warning"
          detail={<UnsetTripCount count={byPurpose.unset.tripCount} />}
        />
      ) : (
        <Tile {...getPurposeTileProps('unset')} />
      )}
      <Tile
        label={t('logbook.fields.consumption')}
        value={format.formatConsumption(totals.litresPer100Km)}
        detail={
          totals.fuelLitres > 0 &&
          t('logbook.totals.fuel', {
            fuel: format.formatFuel(totals.fuelLitres),
          })
        }
      />
      <Tile
        label={t('logbook.fields.cost')}
        value={format.formatMoney(
          isCostKnown(totals) ? totals.cost : null,
          totals.currency
        )}
        detail={
          tripCountWithoutCost > 0
            ? t('logbook.totals.withoutCost', { count: tripCountWithoutCost })
            : t('logbook.totals.fuelOnly')
        }
      />
    </>
  );
}

export function Totals({
  totals,
}: {
  totals: RemoteData<LogbookTotals>;
}): ReactNode {
  const { t } = useTranslation();
  if (totals.error || totals.data?.tripCount === 0) {
    return null;
  }
  return (
    <section aria-label={t('logbook.totals.title')} aria-busy={!totals.data}>
      <dl className={styles.tiles}>
        {totals.data ? (
          <TotalTiles totals={totals.data} />
        ) : (
          Array.from({ length: TILE_COUNT }, (_item, index) => (
            <Tile
              key={index}
              label={<Skeleton width="45%" />}
              value={<Skeleton width="75%" />}
              detail={<Skeleton width="30%" />}
            />
          ))
        )}
      </dl>
    </section>
  );
}
