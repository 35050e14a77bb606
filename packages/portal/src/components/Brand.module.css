.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font: var(--font-heading);
  letter-spacing: -0.02em;
}
