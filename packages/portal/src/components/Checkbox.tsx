import { Check, Minus } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import styles from './Checkbox.module.css';

interface CheckboxProps extends ComponentProps<'button'> {
  label: string;
  checked: boolean | 'mixed';
}

export function Checkbox({
  label,
  checked,
  ...props
}: CheckboxProps): ReactNode {
  const Icon = checked === 'mixed' ? Minus : Check;
  return (
    <button
      type="button"
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      className={styles.checkbox}
      {...props}
    >
      <span className={styles.box}>
        {checked && <Icon size={13} strokeWidth={3.5} />}
      </span>
    </button>
  );
}
