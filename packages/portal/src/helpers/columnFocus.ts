import type { KeyboardEvent } from 'react';

const OFFSET_BY_KEY: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
};

/** Moves the focus with the up and down keys between controls that have the same `data-column`. */
export function moveFocusInColumn(event: KeyboardEvent<HTMLElement>): void {
  const { target, currentTarget, key } = event;
  const offset = OFFSET_BY_KEY[key];
  if (!offset || !(target instanceof HTMLElement) || !target.dataset.column) {
    return;
  }
  event.preventDefault();
  const controls = [
    ...currentTarget.querySelectorAll<HTMLElement>(
      `[data-column="${target.dataset.column}"]:enabled`
    ),
  ];
  controls[controls.indexOf(target) + offset]?.focus();
}
