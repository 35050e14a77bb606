import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Skeleton.module.css';

/** The placeholder for one line of text. */
export function Skeleton({ width }: { width: string }): ReactNode {
  return <span className={styles.line} style={{ width }} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_item, index) => (
        <div key={index} className={styles.row}>
          <Skeleton width="70%" />
          <Skeleton width="65%" />
          <Skeleton width="100%" />
          <Skeleton width="45%" />
          <Skeleton width="40%" />
        </div>
      ))}
    </div>
  );
}
