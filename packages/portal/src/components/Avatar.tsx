import { getInitials, getPersonColor } from '@fobless/shared';
import { UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Avatar.module.css';

/** `displayName` is null for an unknown person. */
export function Avatar({
  displayName,
}: {
  displayName: string | null;
}): ReactNode {
  return displayName ? (
    <span
      aria-hidden
      className={styles.person}
      style={{ background: getPersonColor(displayName) }}
    >
      {getInitials(displayName)}
    </span>
  ) : (
    <span className={styles.unknown}>
      <UserRound size={18} />
    </span>
  );
}
