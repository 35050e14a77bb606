import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/Spinner';
import { useSaveStatus } from '../../hooks/useDrafts';
import styles from './SaveStatus.module.css';

/** Shows `idleText` while there is no save to report. */
export function SaveStatus({ idleText }: { idleText?: string }): ReactNode {
  const { t } = useTranslation();
  const status = useSaveStatus();
  return (
    <span
      role="status"
      className={styles.status}
      data-tone={status === 'saved' ? 'success' : 'neutral'}
    >
      {status === 'saving' && <Spinner />}
      {status === 'saved' && <Check size={18} />}
      {status ? t(`logbook.saving.${status}`) : idleText}
    </span>
  );
}
