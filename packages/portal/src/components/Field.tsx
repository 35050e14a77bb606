import { useId } from 'react';
import type { ReactNode } from 'react';
import styles from './Field.module.css';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
}

interface FieldProps {
  label: string;
  /** For a control in a table, whose column heading is its visible label. */
  isLabelHidden?: boolean;
  errorText?: string;
  children: (controlProps: ControlProps) => ReactNode;
}

/** Ties a label and an error to the control that `children` renders. */
export function Field({
  label,
  isLabelHidden,
  errorText,
  children,
}: FieldProps): ReactNode {
  const id = useId();
  const errorId = useId();
  return (
    <div className={styles.field}>
      <label
        htmlFor={id}
        className={isLabelHidden ? 'visually-hidden' : styles.label}
      >
        {label}
      </label>
      {children({
        id,
        'aria-invalid': Boolean(errorText),
        'aria-describedby': errorText && errorId,
      })}
      {errorText && (
        <p id={errorId} role="alert" className={styles.error}>
          {errorText}
        </p>
      )}
    </div>
  );
}
