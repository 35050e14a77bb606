import type { ReactNode } from 'react';
import styles from './Stack.module.css';

/** Lays its children out in a column at full width. */
export function Stack({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.stack}>{children}</div>;
}
