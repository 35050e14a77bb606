import {
  HOUR_MS,
  isCostKnown,
  joinDetails,
  UNKNOWN_DRIVER,
} from '@fobless/shared';
import type { Usage, UsageItem } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { useFormat } from '../../context/CarContext';
import { useFilters } from '../../hooks/useFilters';
import { getShareColor } from './shareColor';
import styles from './ShareTable.module.css';

function ShareRow({
  item,
  usage,
}: {
  item: UsageItem;
  usage: Usage;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { getLogbookLink } = useFilters();
  const distance = format.formatDistance(item.distanceKm);
  const duration = format.formatDuration(item.durationHours * HOUR_MS);
  const share = format.formatPercent(item.sharePct);
  return (
    <tr>
      <th scope="row">
        <div className={styles.driver}>
          <Avatar displayName={item.displayName} />
          <div>
            <strong>{item.displayName ?? t('logbook.unknownDriver')}</strong>
            <small className={styles.narrowOnly}>
              {joinDetails(distance, share)}
              <br />
              {duration}
            </small>
            <Link
              className="stretched-link"
              to={getLogbookLink({
                driverUserId: item.userId ?? UNKNOWN_DRIVER,
              })}
            >
              {t(item.userId ? 'logbook.tripCount' : 'usage.assign', {
                count: item.tripCount,
              })}
            </Link>
          </div>
        </div>
      </th>
      <td className={styles.wideOnly}>{distance}</td>
      <td className={styles.wideOnly}>{duration}</td>
      <td className={styles.wideOnly}>
        <div className={styles.share}>
          <span className={styles.track}>
            <span
              style={{
                width: `${item.sharePct}%`,
                background: getShareColor(item),
              }}
            />
          </span>
          {share}
        </div>
      </td>
      <td>
        <strong>
          {format.formatMoney(
            isCostKnown(usage) ? item.cost : null,
            usage.currency
          )}
        </strong>
      </td>
    </tr>
  );
}

export function ShareTable({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <table className={styles.table} aria-label={t('usage.shares')}>
        <thead>
          <tr>
            <th>{t('logbook.fields.driver')}</th>
            <th className={styles.wideOnly}>{t('logbook.fields.distance')}</th>
            <th className={styles.wideOnly}>{t('usage.duration')}</th>
            <th className={styles.wideOnly}>{t('usage.share')}</th>
            <th>{t('logbook.fields.cost')}</th>
          </tr>
        </thead>
        <tbody>
          {usage.items.map(item => (
            <ShareRow key={item.userId} item={item} usage={usage} />
          ))}
        </tbody>
      </table>
    </Card>
  );
}
