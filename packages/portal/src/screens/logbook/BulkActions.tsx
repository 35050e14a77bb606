import { TRIP_PURPOSES } from '@fobless/shared';
import type { TripPurpose } from '@fobless/shared';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';
import type { TripSelection } from '../../hooks/useTripSelection';
import styles from './TripToolbar.module.css';

interface BulkActionsProps {
  selection: TripSelection;
  canSelectAllPages: boolean;
  onFinish: () => void;
}

export function BulkActions({
  selection,
  canSelectAllPages,
  onFinish,
}: BulkActionsProps): ReactNode {
  const { t } = useTranslation();
  const selectedCount = selection.selectedIds.size;
  const selectAll = useAction(selection.selectAllPages);
  const offersAllPages =
    canSelectAllPages &&
    selection.isPageSelected &&
    selectAll.status !== 'succeeded';
  const setPurpose = useAction(async (purpose: TripPurpose) => {
    await selection.setPurpose(purpose);
    onFinish();
  });

  return (
    <>
      <strong role="status">
        {t('logbook.selection.count', { count: selectedCount })}
      </strong>
      <IconButton
        icon={X}
        label={t('logbook.selection.clear')}
        onClick={onFinish}
      />
      <div
        role="group"
        aria-label={t('logbook.setPurpose')}
        className={styles.purposes}
      >
        <small aria-hidden>{t('logbook.setPurpose')}</small>
        {TRIP_PURPOSES.map(purpose => (
          <Button
            key={purpose}
            size="small"
            variant={purpose === 'business' ? 'soft' : 'muted'}
            isBusy={setPurpose.parameters?.[0] === purpose}
            onClick={() => setPurpose.run(purpose)}
          >
            {t(`logbook.purposes.${purpose}`)}
          </Button>
        ))}
      </div>
      {offersAllPages && (
        <Button
          variant="plain"
          size="small"
          isBusy={selectAll.status === 'running'}
          onClick={() => selectAll.run()}
        >
          {t('logbook.selection.allPages')}
        </Button>
      )}
      <div className={styles.error}>
        <ErrorBanner error={setPurpose.error ?? selectAll.error} />
      </div>
    </>
  );
}
