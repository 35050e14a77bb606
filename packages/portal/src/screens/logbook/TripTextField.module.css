.suggestion {
  display: flex;
  align-items: center;
  gap: 2px;
  max-width: 55%;
  min-height: 24px;
  margin-right: 2px;
  padding-inline: 6px 8px;
  border-radius: var(--radius-small);
  background: var(--primary-soft);
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 600;
  outline-offset: 0;

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  /* A cell is too narrow for both the suggestion and the placeholder. */
  [data-variant='cell'] > & {
    max-width: 80%;
  }
  [data-variant='cell'] > input:has(+ &)::placeholder {
    opacity: 0;
  }
  [data-variant='field'] > & {
    min-height: 38px;
    margin-right: 4px;
    padding-inline: 10px 12px;
    font-size: 0.875rem;
  }
}
