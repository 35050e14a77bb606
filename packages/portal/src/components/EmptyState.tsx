import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import carImageUrl from '../assets/car-side.svg';
import styles from './EmptyState.module.css';

interface EmptyStateProps {
  /** Without one, it shows the drawing of a car. */
  icon?: LucideIcon;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className={styles.state}>
      {Icon ? (
        <span className={styles.icon}>
          <Icon size={28} />
        </span>
      ) : (
        <img src={carImageUrl} alt="" width={240} height={88} />
      )}
      <h2>{title}</h2>
      <p>{message}</p>
      {children}
    </div>
  );
}
