.line {
  display: inline-block;
  height: 0.8em;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
  animation: pulse 900ms ease-in-out infinite alternate;
}

.row {
  display: grid;
  grid-template-columns: 1fr 5fr 1fr;
  gap: 12px;
  margin-inline: 16px;
  padding-block: 18px;

  & + & {
    border-top: 1px solid var(--border);
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
