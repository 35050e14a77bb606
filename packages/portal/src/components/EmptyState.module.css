.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: clamp(32px, 8%, 88px) 16px;
  text-align: center;

  h2 {
    margin-top: 16px;
  }
  p {
    max-width: 26rem;
    margin-block: 8px 20px;
    color: var(--text-secondary);
    text-wrap: balance;
  }
}

.icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
  color: var(--text-secondary);
}
