.filter {
  display: grid;
  /* The minimum keeps the arrows in place from one month's name to the next. */
  grid-template-columns: minmax(12.5rem, 1fr) auto;
  border-radius: var(--radius-control);
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);

  @media (width <= 40rem) {
    grid-template-columns: minmax(0, 1fr) auto;
    width: 100%;
  }
}

.stepper {
  display: flex;
  box-shadow: -1px 0 var(--border);
}
