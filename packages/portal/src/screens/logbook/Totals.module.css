.tiles {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 12px;

  @media (width < 68rem) {
    grid-template-columns: repeat(3, 1fr);
  }
  @media (width <= 40rem) {
    /* Unlike a grid's columns, flex items grow or wrap for a long amount. */
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
}

.tile {
  position: relative;
  padding: 12px 16px;
  border-radius: var(--radius-card);
  background: var(--tone-soft, var(--surface));
  color: var(--tone, var(--text-secondary));
  font: var(--font-caption);

  a {
    display: flex;
    align-items: center;
    gap: 4px;
    color: inherit;
    font-weight: 600;
  }
  @media (width <= 40rem) {
    flex: 1 1 max(8rem, 34%);
    padding: 10px 12px;
  }
}

.value {
  margin-block: 2px;
  color: var(--tone, var(--text));
  font-size: clamp(1.0625rem, 1.5vw, 1.25rem);
  font-weight: 650;
  letter-spacing: -0.015em;
  white-space: nowrap;
}
