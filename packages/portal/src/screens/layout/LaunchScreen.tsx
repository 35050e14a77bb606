import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/Spinner';
import styles from './LaunchScreen.module.css';

export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className={styles.launch}
    >
      <Spinner />
    </div>
  );
}
