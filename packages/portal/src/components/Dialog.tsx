import { X } from 'lucide-react';
import { useEffect, useId, useRef } from 'react';
import type { MouseEvent, ReactNode, SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './Dialog.module.css';
import { IconButton } from './IconButton';

interface DialogProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** At phone width, both are a bottom sheet. */
  placement?: 'center' | 'side';
  onClose: () => void;
  children: ReactNode;
}

/** A modal. The browser traps the focus, closes it on Escape and then restores the focus. */
export function Dialog({
  isOpen,
  title,
  subtitle,
  placement = 'center',
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    if (isOpen) {
      dialogRef.current?.showModal();
    } else {
      dialogRef.current?.close();
    }
  }, [isOpen]);

  // `closedby="any"` would take the click on a select's option, which opens the dialog, as one outside it.
  function closeOnBackdropPress(event: MouseEvent): void {
    if (event.target === event.currentTarget) {
      // Leaves the focus where closing restores it.
      event.preventDefault();
      onClose();
    }
  }

  // React would pass the event on to a dialog around this one.
  function handleClose(event: SyntheticEvent): void {
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      data-placement={placement}
      aria-labelledby={titleId}
      onClose={handleClose}
      onMouseDown={closeOnBackdropPress}
    >
      {isOpen && (
        <div className={styles.content}>
          <div className={styles.header}>
            <div>
              <h2 id={titleId}>{title}</h2>
              {subtitle && <p>{subtitle}</p>}
            </div>
            <IconButton icon={X} label={t('common.close')} onClick={onClose} />
          </div>
          {children}
        </div>
      )}
    </dialog>
  );
}
