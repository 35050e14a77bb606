.header {
  display: grid;
  grid-template: 'brand navigation account' / auto 1fr auto;
  align-items: center;
  gap: 4px 32px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  grid-area: brand;
}

.navigation {
  display: flex;
  grid-area: navigation;
  gap: 4px;

  a {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: var(--touch-target);
    padding-inline: 12px;
    border-radius: var(--radius-control);
    color: var(--text);
    font-size: 0.9375rem;
    font-weight: 500;
    white-space: nowrap;

    &:hover {
      background: var(--hover-tint);
    }
    &[aria-current] {
      background: var(--primary-soft);
      color: var(--primary);
    }
  }
}

.account {
  display: flex;
  grid-area: account;
  align-items: center;
  gap: 10px;
  padding: 4px;
  border-radius: var(--radius-control);
  font-size: 0.875rem;
  text-align: left;

  &:hover {
    background: var(--hover-tint);
  }
}

.identity {
  display: none;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.main {
  width: min(100%, 100rem);
  margin-inline: auto;
  padding: 20px 16px 32px;
}

.banner:not(:empty) {
  position: sticky;
  bottom: 16px;
  z-index: 3;
  max-width: 46rem;
  margin: 16px auto 0;
  border-radius: var(--radius-card);
  box-shadow: var(--shadow);
}

@media (width <= 40rem) {
  .header {
    grid-template: 'brand account' 'navigation navigation' / 1fr auto;
  }
  .navigation a {
    flex: auto;
    justify-content: center;
    gap: 8px;
    padding-inline: 8px;
  }
}

/* The header becomes a sidebar once the trip table still fits beside it. */
@media (width >= 89rem) {
  .layout {
    display: grid;
    grid-template-columns: 14rem minmax(0, 1fr);
  }
  .header {
    position: sticky;
    top: 0;
    grid-template: 'brand' 'navigation' 1fr 'account' / minmax(0, 1fr);
    align-items: start;
    gap: 24px;
    height: 100dvh;
    padding: 30px 12px 12px;
    border-right: 1px solid var(--border);
    border-bottom: 0;
  }
  .brand {
    padding-left: 10px;
  }
  .navigation {
    flex-direction: column;
  }
  .account {
    padding: 8px;
  }
  .identity {
    display: grid;
  }
  .main {
    padding: 24px 28px 32px;
  }
}
