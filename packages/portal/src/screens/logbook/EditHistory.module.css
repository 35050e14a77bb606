.history {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.edit {
  position: relative;
  padding: 0 0 12px 20px;
  font-size: 0.875rem;

  &::before {
    content: '';
    position: absolute;
    top: 6px;
    left: 0;
    width: 8px;
    height: 8px;
    border-radius: var(--radius-pill);
    background: var(--text-secondary);
  }
  &:not(:last-child)::after {
    content: '';
    position: absolute;
    inset: 18px auto -2px 3.5px;
    width: 1px;
    background: var(--control-border);
  }
  strong {
    margin-right: 4px;
  }
  del,
  svg {
    color: var(--text-secondary);
  }
  svg {
    vertical-align: -2px;
  }
  ins {
    text-decoration: none;
  }
}
