import { HOUR_MS, isCostKnown, joinDetails } from '@fobless/shared';
import type { Usage } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useFormat } from '../../context/CarContext';
import { getShareColor } from './shareColor';
import styles from './UsageSummary.module.css';

export function UsageSummary({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <div className={styles.summary}>
        <p>{t('usage.totalCost')}</p>
        <p className={styles.cost}>
          {format.formatMoney(
            isCostKnown(usage) ? usage.totalCost : null,
            usage.currency
          )}
        </p>
        <p>
          {joinDetails(
            format.formatDistance(usage.totalDistanceKm),
            format.formatDuration(usage.totalDurationHours * HOUR_MS),
            t('logbook.tripCount', { count: usage.tripCount })
          )}
        </p>
        {/* The table below has the same shares as text. */}
        <div aria-hidden className={styles.bar}>
          {usage.items.map(item => (
            <span
              key={item.userId}
              style={{
                flexGrow: item.sharePct,
                background: getShareColor(item),
              }}
            />
          ))}
        </div>
      </div>
    </Card>
  );
}
