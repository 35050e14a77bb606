import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import styles from './IconButton.module.css';

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

/** Without `onClick` it is unavailable, but keeps the focus, which `disabled` would drop. */
export function IconButton({
  icon: Icon,
  label,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={styles.button}
      aria-label={label}
      title={label}
      aria-disabled={!props.onClick}
      {...props}
    >
      <Icon size={18} />
    </button>
  );
}
