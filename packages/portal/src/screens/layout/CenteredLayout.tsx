import { Globe } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import carImageUrl from '../../assets/car-side.svg';
import { Brand } from '../../components/Brand';
import { PageTitle } from '../../components/PageTitle';
import { Stack } from '../../components/Stack';
import styles from './CenteredLayout.module.css';
import { LanguageSelect } from './LanguageSelect';

interface CenteredLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of every screen outside a session. */
export function CenteredLayout({
  title,
  message,
  children,
}: CenteredLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={styles.layout}>
      <header className={styles.header}>
        <Brand />
        <LanguageSelect
          variant="plain"
          icon={Globe}
          aria-label={t('common.language')}
        />
      </header>
      <main className={styles.main}>
        <PageTitle title={title} />
        <p className={styles.message}>{message}</p>
        <Stack>{children}</Stack>
      </main>
      <aside className={styles.artwork}>
        <img src={carImageUrl} alt="" width={360} height={132} />
        <div className={styles.route} />
        <h2>{t('auth.intro.title')}</h2>
        <p>{t('auth.intro.message')}</p>
      </aside>
    </div>
  );
}
