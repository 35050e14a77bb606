import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { useSelectedCar } from '../../context/CarContext';
import type { TripSelection } from '../../hooks/useTripSelection';
import { BulkActions } from './BulkActions';
import { SaveStatus } from './SaveStatus';
import styles from './TripToolbar.module.css';

interface TripToolbarProps {
  selection: TripSelection;
  canSelectAllPages: boolean;
  /** The pager. */
  children: ReactNode;
}

/** Stays in view above the trips, and holds the bulk actions while trips are selected. */
export function TripToolbar({
  selection,
  canSelectAllPages,
  children,
}: TripToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useSelectedCar().car;
  const checkboxRef = useRef<HTMLButtonElement>(null);
  const hasSelection = selection.selectedIds.size > 0;

  function finishSelection(): void {
    selection.clearSelection();
    // The focused button disappears with the selection.
    checkboxRef.current?.focus({ preventScroll: true });
  }

  return (
    <div className={styles.toolbar}>
      <Checkbox
        ref={checkboxRef}
        data-column="selection"
        label={t('logbook.selection.page')}
        checked={selection.isPageSelected || (hasSelection && 'mixed')}
        disabled={!selection.canSelectPage}
        onClick={selection.togglePage}
      />
      {hasSelection ? (
        <BulkActions
          selection={selection}
          canSelectAllPages={canSelectAllPages}
          onFinish={finishSelection}
        />
      ) : (
        <div className={styles.summary}>
          <h2>{t('logbook.trips')}</h2>
          <small>{t('logbook.timeZone', { timeZone })}</small>
          <SaveStatus />
        </div>
      )}
      {children}
    </div>
  );
}
