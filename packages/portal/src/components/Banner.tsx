import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/Tone';
import styles from './Banner.module.css';

export interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon: Icon,
  title,
  message,
  children,
}: BannerProps): ReactNode {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={styles.banner}
      data-tone={tone}
    >
      <div className={styles.content}>
        <Icon size={20} />
        <p>
          {title && <strong>{title}</strong>}
          {message}
        </p>
      </div>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}
