.table {
  font-size: 0.875rem;

  :where(th, td) {
    padding: 6px 8px;
    font-weight: 400;
    text-align: left;
    white-space: nowrap;
  }
  thead th {
    position: sticky;
    top: var(--toolbar-height);
    z-index: 1;
    padding-block: 10px;
    background: var(--surface);
    box-shadow: 0 1px var(--border);
    color: var(--text-secondary);
    font-size: 0.75rem;
    font-weight: 600;
  }
}

.row {
  > * {
    border-top: 1px solid var(--border);
  }
  > * > p {
    height: var(--cell-control-height);
    line-height: var(--cell-control-height);
  }
  /* Keeps a focused control clear of the sticky heading and of the banner at the bottom. */
  :is(input, textarea, select, button) {
    scroll-margin-block: 9rem 7rem;
  }
  &:is(:hover, :focus-within) {
    background: color-mix(in srgb, var(--text) 2.5%, transparent);
  }
  &:has([aria-checked='true']) {
    background: color-mix(in srgb, var(--primary-soft) 45%, transparent);
  }
  @media (hover: hover) {
    &:not(:hover, :focus-within) textarea::placeholder {
      opacity: 0;
    }
  }
}

.control {
  width: 48px;
  padding: 0 0 0 4px;
}

/* A width of 0 shrinks a column to its content. */
.date,
.time,
.odometer,
.distance,
.fuel,
.cost,
.driver,
.purpose {
  width: 0;
}

.date {
  padding-left: 0;
}

.time,
.odometer,
.distance,
.fuel,
.cost {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.time,
.odometer {
  color: var(--text-secondary);
}

.distance,
.fuel,
.cost {
  padding-left: clamp(8px, 4vw - 40px, 32px);
}

.route {
  width: 56%;
}

.note {
  width: 44%;
}

.driver > div {
  width: 9.25rem;
}

.purpose > div {
  width: max-content;
  min-width: 6.75rem;
}

td:is(.driver, .note) {
  padding-right: 0;
}

td.note {
  padding-left: 0;
}

th.driver {
  padding-left: 16px;
}

th.route {
  padding-left: 28px;
}

/* A ring marks the origin, and a dot the destination. */
.places > * {
  position: relative;
  padding-left: 12px;

  &::before {
    content: '';
    position: absolute;
    top: calc(var(--cell-control-height) / 2 - 4px);
    left: 0;
    width: 8px;
    height: 8px;
    border: 1.5px solid var(--text-secondary);
    border-radius: var(--radius-pill);
  }
  &:first-child::after {
    content: '';
    position: absolute;
    top: calc(var(--cell-control-height) / 2 + 6px);
    left: 3.5px;
    width: 1px;
    height: calc(100% - 12px);
    background: var(--control-border);
  }
  &:last-child::before {
    background: var(--text-secondary);
  }
}

.gap {
  padding: 0;
}
