import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/CarContext';
import styles from './OdometerGap.module.css';

interface OdometerGapProps {
  /** Negative if the odometer went back. */
  gapKm: number;
  /** The reading at the start of the trip after the gap. */
  endKm: number;
}

export function OdometerGap({ gapKm, endKm }: OdometerGapProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDecimal } = useFormat();
  return (
    <p className={styles.gap}>
      <TriangleAlert size={15} />
      <span>
        <strong>
          {t(gapKm > 0 ? 'logbook.gap.missing' : 'logbook.gap.overlap', {
            distance: formatDistance(Math.abs(gapKm)),
          })}
        </strong>{' '}
        {t('logbook.gap.readings', {
          start: formatDecimal(endKm - gapKm),
          end: formatDistance(endKm),
        })}
      </span>
    </p>
  );
}
