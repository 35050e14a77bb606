import type { User } from '@fobless/shared';
import { BookOpen, ChartPie } from 'lucide-react';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, useSearchParams } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { Brand } from '../../components/Brand';
import { getCarAndPeriodSearch } from '../../helpers/filters';
import { useCars } from '../../hooks/useCars';
import { AccountDialog } from './AccountDialog';
import { ConnectionBanner } from './ConnectionBanner';
import styles from './SignedInLayout.module.css';

export function SignedInLayout({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [isAccountOpen, setIsAccountOpen] = useState(false);
  const [searchParams] = useSearchParams();
  const search = getCarAndPeriodSearch(searchParams);
  const ownsNoCar = useCars().data?.every(car => car.access.role !== 'owner');
  return (
    <div className={styles.layout}>
      <header className={styles.header}>
        <div className={styles.brand}>
          <Brand />
        </div>
        <nav className={styles.navigation}>
          <NavLink to={{ pathname: '/', search }} end>
            <BookOpen size={20} />
            {t('logbook.title')}
          </NavLink>
          {!ownsNoCar && (
            <NavLink to={{ pathname: '/usage', search }}>
              <ChartPie size={20} />
              {t('usage.title')}
            </NavLink>
          )}
        </nav>
        <button
          type="button"
          className={styles.account}
          aria-haspopup="dialog"
          onClick={() => setIsAccountOpen(true)}
        >
          <span className="visually-hidden">{t('common.account')}</span>
          <Avatar displayName={user.displayName} />
          <span className={styles.identity}>
            <strong>{user.displayName}</strong>
            <small>{user.email}</small>
          </span>
        </button>
      </header>
      <main className={styles.main}>
        <Outlet />
        <div className={styles.banner}>
          <ConnectionBanner />
        </div>
      </main>
      <AccountDialog
        user={user}
        isOpen={isAccountOpen}
        onClose={() => setIsAccountOpen(false)}
      />
    </div>
  );
}
