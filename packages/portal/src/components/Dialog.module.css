.dialog {
  --entry-offset: 0 16px;
  --padding: 24px;

  width: 26rem;
  max-width: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--surface);
  color: var(--text);
  font-size: 1rem;
  white-space: normal;
  box-shadow: var(--shadow);
  animation: enter var(--motion);

  &[open] {
    display: flex;
    flex-direction: column;
  }
  &::backdrop {
    background: var(--backdrop);
  }

  @media (width > 40rem) {
    &[data-placement='side'] {
      --entry-offset: 32px 0;

      width: 30rem;
      height: calc(100% - 24px);
      max-height: none;
      margin-right: 12px;
    }
  }

  @media (width <= 40rem) {
    --entry-offset: 0 64px;
    --padding: 16px;

    width: 100%;
    max-height: calc(100% - 24px);
    margin-bottom: 0;
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  }
}

.content {
  flex: auto;
  padding: 0 var(--padding) var(--padding);
  overflow-y: auto;
  overscroll-behavior: contain;
  scroll-padding-top: 7rem;
}

.header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  margin-inline: calc(-1 * var(--padding));
  padding: 22px var(--padding) 16px;
  background: var(--surface);

  p {
    color: var(--text-secondary);
    font-size: 0.875rem;
  }
  button {
    margin: -9px -12px -9px 0;
  }
}

@keyframes enter {
  from {
    opacity: 0;
    translate: var(--entry-offset);
  }
}
