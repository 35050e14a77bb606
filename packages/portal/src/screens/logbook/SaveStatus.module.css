.status {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--tone);
  font: var(--font-caption);
}
