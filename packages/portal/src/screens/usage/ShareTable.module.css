.table {
  padding-inline: clamp(16px, 2vw, 24px);
  font-size: 0.9375rem;

  :is(th, td) {
    padding: 12px 0;
    text-align: right;

    &:first-child {
      text-align: left;
    }
  }
  thead th {
    color: var(--text-secondary);
    font-size: 0.75rem;
    font-weight: 600;
  }
  tbody :is(th, td) {
    border-top: 1px solid var(--border);
  }
  tbody td {
    padding-left: 12px;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
}

.driver {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  overflow-wrap: anywhere;

  > div {
    display: grid;
    justify-items: start;
  }
  a {
    font: var(--font-caption);
    font-weight: 500;
  }
}

.share {
  display: grid;
  grid-template-columns: clamp(4rem, 14vw, 14rem) 3.25rem;
  align-items: center;
  justify-content: end;
}

.track {
  display: flex;
  height: 6px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);

  span {
    border-radius: inherit;
  }
}

@media (width <= 44rem) {
  .wideOnly {
    display: none;
  }
}

@media (width > 44rem) {
  .narrowOnly {
    display: none;
  }
}
