import type { ComponentProps, ReactNode } from 'react';
import styles from './Card.module.css';

export function Card(props: ComponentProps<'section'>): ReactNode {
  return <section className={styles.card} {...props} />;
}
