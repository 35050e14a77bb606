import type { ReactNode } from 'react';
import styles from './InputFrame.module.css';

interface InputFrameProps {
  /** A `cell` looks like text until it is pointed at or focused. */
  variant?: 'field' | 'cell';
  /** An input or a textarea, and optionally a button after it. */
  children: ReactNode;
}

export function InputFrame({
  variant = 'field',
  children,
}: InputFrameProps): ReactNode {
  return (
    <div className={styles.frame} data-variant={variant}>
      {children}
    </div>
  );
}
