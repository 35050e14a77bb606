.layout {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  min-height: 100dvh;
  padding: 16px;

  @media (width >= 60rem) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 0.9375rem;

  @media (width >= 60rem) {
    padding: 8px 24px 0 16px;
  }
}

.main {
  width: min(100%, 24rem);
  margin: 0 auto;
  padding-block: 32px 64px;

  @media (width > 40rem) {
    margin: auto;
  }
}

.message {
  margin-block: 8px 24px;
  color: var(--text-secondary);
}

.artwork {
  display: flex;
  flex-direction: column;
  grid-area: 1 / 2 / 3;
  align-items: center;
  justify-content: center;
  padding: 48px;
  border-radius: var(--radius-sheet);
  background: var(--car-card-gradient);
  color: var(--text);
  color-scheme: dark;
  text-align: center;

  img {
    width: min(82%, 28rem);
    height: auto;
  }
  h2 {
    font: var(--font-title);
  }
  p {
    max-width: 26rem;
    margin-top: 12px;
    color: var(--text-secondary);
    text-wrap: balance;
  }
  @media (width < 60rem) {
    display: none;
  }
}

/* A line from an origin, the ring, to a destination, the dot. */
.route {
  display: flex;
  justify-content: space-between;
  width: min(100%, 34rem);
  margin-block: 4px 56px;
  background: linear-gradient(to right, var(--text-secondary), var(--primary))
    center / calc(100% - 40px) 2px no-repeat;

  &::before,
  &::after {
    content: '';
    width: 14px;
    height: 14px;
    border-radius: var(--radius-pill);
  }
  &::before {
    border: 2px solid var(--text-secondary);
  }
  &::after {
    background: var(--primary);
  }
}
