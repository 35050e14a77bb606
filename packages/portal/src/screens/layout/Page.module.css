.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: var(--touch-target);
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  font-size: 0.9375rem;

  @media (width <= 40rem) {
    width: 100%;

    > * {
      flex: auto;
    }
  }
}
