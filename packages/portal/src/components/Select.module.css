.select {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 0;
  max-width: 100%;
  min-height: var(--touch-target);
  padding-inline: 12px;
  border-radius: var(--radius-control);

  &:has(select:focus-visible) {
    outline: var(--focus-ring);
  }
  &:has([aria-invalid='true']) {
    box-shadow: 0 0 0 1.5px var(--danger);
  }
  &[data-variant='filter'] {
    background: var(--surface);
    box-shadow: inset 0 0 0 1px var(--border);
  }
  &[data-variant='field'] {
    min-height: 48px;
    padding-inline: 14px;
    border: 1px solid var(--control-border);
  }
  &[data-variant='cell'] {
    gap: 2px;
    min-height: var(--cell-control-height);
    padding-inline: 8px 4px;
    border-radius: var(--radius-small);
    color: var(--tone);

    /* A tone marks a missing value, which keeps its chevron. */
    @media (hover: hover) {
      &:not(:hover, :focus-within, [data-tone]) .chevron {
        visibility: hidden;
      }
    }
  }
  &[data-variant='pill'] {
    gap: 2px;
    width: fit-content;
    min-height: 1.625rem;
    padding-inline: 10px;
    border-radius: var(--radius-pill);
    background: var(--tone-soft);
    color: var(--tone);
    font-size: 0.75rem;
    font-weight: 600;

    .chevron {
      width: 13px;
      margin-right: -3px;
      color: inherit;
    }
    select {
      top: calc(50% - var(--touch-target) / 2);
      height: var(--touch-target);
    }
  }
  &:has(select:enabled:hover):not([data-variant='pill']) {
    background-image: linear-gradient(var(--hover-tint), var(--hover-tint));
  }

  select {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    background: var(--surface);
    color: var(--text);
    /* iOS zooms in on a control with smaller text. */
    font-size: 1rem;
    font-weight: 400;
    opacity: 0;
    appearance: none;
  }
}

.value {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.icon,
.chevron {
  color: var(--text-secondary);
}

/* With a mouse, the list is styled where the browser allows it. Phones keep the system's picker. */
@media (pointer: fine) {
  @supports (appearance: base-select) {
    .select select,
    .select ::picker(select) {
      appearance: base-select;
    }
    .select ::picker(select) {
      margin-block: 6px;
      padding: 6px;
      border: 1px solid var(--border);
      border-radius: var(--radius-control);
      background: var(--surface);
      color: var(--text);
      box-shadow: var(--shadow);
    }
    .select option {
      gap: 16px;
      min-height: 36px;
      padding-inline: 10px;
      border-radius: var(--radius-small);
      font-size: 0.875rem;
      outline-offset: -2px;

      &:checked {
        color: var(--primary);
        font-weight: 600;
      }
      &::checkmark {
        order: 1;
        margin-left: auto;
      }
    }
  }
}
