import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFilterReset } from '../../hooks/useFilterReset';
import styles from './NoMatchBanner.module.css';

/** Replaces the totals once edits have taken every listed trip out of the filters. */
export function NoMatchBanner(): ReactNode {
  const reset = useFilterReset();
  return (
    reset && (
      <div className={styles.frame}>
        <Banner
          tone="primary"
          icon={reset.icon}
          title={reset.title}
          message={reset.message}
        >
          <Button onClick={reset.resetFilters}>{reset.actionLabel}</Button>
        </Banner>
      </div>
    )
  );
}
