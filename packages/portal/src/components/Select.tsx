import { ChevronDown } from 'lucide-react';
import type { LucideIcon } from 'lucide-react';
import type { AriaAttributes, ReactNode } from 'react';
import type { Tone } from '../theme/Tone';
import styles from './Select.module.css';

interface SelectProps<Value extends string> extends AriaAttributes {
  id?: string;
  value: Value;
  options: { value: Value; label: string; isHidden?: boolean }[];
  onChange: (value: Value) => void;
  /** What the closed control shows. The default is the chosen option's label. */
  children?: ReactNode;
  variant?: 'filter' | 'field' | 'cell' | 'pill' | 'plain';
  tone?: Tone;
  icon?: LucideIcon;
  isReadOnly?: boolean;
}

/** The browser's own select, laid invisibly over a label that can take any shape. */
export function Select<Value extends string>({
  value,
  options,
  onChange,
  children,
  variant = 'filter',
  tone,
  icon: Icon,
  isReadOnly,
  ...props
}: SelectProps<Value>): ReactNode {
  return (
    <span className={styles.select} data-variant={variant} data-tone={tone}>
      {Icon && <Icon size={18} className={styles.icon} />}
      <span aria-hidden className={styles.value}>
        {children ?? options.find(option => option.value === value)?.label}
      </span>
      {!isReadOnly && <ChevronDown size={16} className={styles.chevron} />}
      <select
        {...props}
        value={value}
        disabled={isReadOnly}
        onChange={event => {
          // A dialog that the choice opens would otherwise return the focus to a hidden option.
          event.target.focus();
          const option = options[event.target.selectedIndex];
          if (option) {
            onChange(option.value);
          }
        }}
      >
        {options.map(option => (
          <option
            key={option.value}
            value={option.value}
            hidden={option.isHidden}
          >
            {option.label}
          </option>
        ))}
      </select>
    </span>
  );
}
