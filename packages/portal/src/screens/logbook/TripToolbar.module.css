.toolbar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: var(--toolbar-height);
  padding: 4px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  font-size: 0.9375rem;
}

.summary {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  min-width: 0;

  h2 {
    font-size: inherit;
    font-weight: 600;
    letter-spacing: normal;
  }
}

.purposes {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-inline: 8px;

  small {
    margin-right: 4px;
  }
}

.pager {
  display: flex;
  align-items: center;
  margin-left: auto;

  small {
    margin-right: 4px;
  }
}

.error:not(:empty) {
  order: 2;
  width: 100%;
  padding: 4px 8px 8px;
}

@media (width <= 40rem) {
  /* The button that selects all pages takes the pager's space. */
  .purposes + button ~ .pager,
  :is(.summary, .purposes, .purposes ~ .pager) small {
    display: none;
  }
  .purposes {
    order: 1;
    width: 100%;
    margin-block: 4px 8px;

    > button[data-size] {
      flex: auto;
      padding-inline: 4px;
      font-size: 0.8125rem;
    }
  }
}
