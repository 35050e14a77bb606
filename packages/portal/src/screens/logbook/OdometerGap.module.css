.gap {
  display: flex;
  align-items: center;
  gap: 15px;
  padding: 8px 16px 8px 18px;
  background: var(--warning-soft);
  color: var(--warning);
  font: var(--font-caption);
}
