.field {
  min-width: 0;
}

.label {
  display: block;
  margin-bottom: 6px;
  font: var(--font-label);
}

.error {
  margin-top: 4px;
  color: var(--danger);
  font: var(--font-caption);
  white-space: normal;
}
