.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding: 4px 16px;
  border-radius: var(--radius-control);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;

  &:hover:not(:disabled) {
    filter: brightness(0.97);
  }
  &:active {
    opacity: 0.6;
  }
  &:disabled {
    opacity: 0.45;
  }
  &[data-size='small'] {
    min-height: max(34px, var(--cell-control-height));
    padding-inline: 12px;
    font-size: 0.875rem;
  }
  &[data-size='large'] {
    min-height: 50px;
    font-size: 1rem;
  }
  &[data-variant='primary'] {
    background: var(--primary);
    color: var(--on-primary);
  }
  &[data-variant='soft'] {
    background: var(--primary-soft);
    color: var(--primary);
  }
  &[data-variant='surface'] {
    background: var(--surface);
    color: var(--text);
  }
  &[data-variant='muted'] {
    background: var(--surface-muted);
    color: var(--text);
  }
  &[data-variant='danger'] {
    background: var(--danger-soft);
    color: var(--danger);
  }
  &[data-variant='plain'] {
    color: var(--tone, var(--primary));

    &:hover {
      text-decoration: underline;
    }
  }
}
