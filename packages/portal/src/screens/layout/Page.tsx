import type { ReactNode } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { Stack } from '../../components/Stack';
import styles from './Page.module.css';

interface PageProps {
  title: string;
  actions?: ReactNode;
  filters?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  actions,
  filters,
  children,
}: PageProps): ReactNode {
  return (
    <Stack>
      <div className={styles.heading}>
        <PageTitle title={title} />
        {actions && <div className={styles.controls}>{actions}</div>}
      </div>
      {filters && <div className={styles.controls}>{filters}</div>}
      {children}
    </Stack>
  );
}
