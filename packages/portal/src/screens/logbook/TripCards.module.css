.list > li + li {
  border-top: 1px solid var(--border);
}

.card {
  position: relative;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  padding: 12px 0 12px 4px;

  &:has([aria-checked='true']) {
    background: color-mix(in srgb, var(--primary-soft) 45%, transparent);
  }
  :is(select, button) {
    scroll-margin-block: 9rem;
  }
  /* The details button covers the card, below the card's other controls. */
  [data-column='details']::after {
    content: '';
    position: absolute;
    inset: 0;
  }
  [role='checkbox'],
  select {
    z-index: 1;
  }
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;

  @media (width > 40rem) {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);

    > * {
      grid-column: 1;
    }
    > .footer {
      grid-area: 1 / 2 / 4;
      margin-top: 0;
    }
  }
}

.route {
  font-size: 0.9375rem;
  font-weight: 600;

  span,
  svg {
    color: var(--text-secondary);
    font-weight: 400;
  }
  svg {
    vertical-align: -2px;
  }
}

.footer {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 8px;
  margin-top: 6px;

  small {
    overflow: hidden;
    color: var(--tone);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
