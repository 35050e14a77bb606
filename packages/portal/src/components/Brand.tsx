import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../assets/logo.svg';
import styles from './Brand.module.css';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <span className={styles.brand}>
      <img src={logoUrl} alt="" width={32} height={32} />
      {t('common.productName')}
    </span>
  );
}
