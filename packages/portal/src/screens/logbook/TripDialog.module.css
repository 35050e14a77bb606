.figures {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px 12px;
  padding: 12px 16px 14px;
  border-radius: var(--radius-card);
  background: var(--background);

  @media (width <= 40rem) {
    grid-auto-flow: column;
    grid-template: repeat(3, auto) / repeat(2, 1fr);
  }

  @media (width <= 16rem) {
    grid-auto-flow: row;
    grid-template: none;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
  gap: 16px 12px;
}
