.summary {
  padding: clamp(16px, 2vw, 24px);
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.cost {
  color: var(--text);
  font-size: clamp(1.875rem, 4vw, 2.5rem);
  font-weight: 700;
  letter-spacing: -0.025em;
  line-height: 1.3;
}

.bar {
  display: flex;
  gap: 3px;
  height: 14px;
  margin-top: 20px;
  overflow: hidden;
  border-radius: var(--radius-pill);

  span {
    flex-basis: 3px;
  }
}
