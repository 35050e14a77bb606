import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Link } from 'react-router';
import type { LinkProps } from 'react-router';
import styles from './Button.module.css';
import { Spinner } from './Spinner';

interface ButtonStyleProps {
  variant?: 'primary' | 'soft' | 'surface' | 'muted' | 'plain' | 'danger';
  size?: 'small' | 'large';
}

interface ButtonProps extends ButtonStyleProps, ComponentProps<'button'> {
  icon?: LucideIcon;
  /** Shows a spinner. The button stays enabled, so that it keeps the focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  size,
  icon: Icon,
  isBusy,
  children,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      data-size={size}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy ? <Spinner /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant = 'soft',
  size,
  ...props
}: ButtonStyleProps & LinkProps): ReactNode {
  return (
    <Link
      className={styles.button}
      data-variant={variant}
      data-size={size}
      {...props}
    />
  );
}
