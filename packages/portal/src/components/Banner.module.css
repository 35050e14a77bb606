.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 16px;
  border-radius: var(--radius-card);
  background: var(--tone-soft);
  color: var(--tone);
  font-size: 0.875rem;
}

.content {
  display: flex;
  flex: 1 1 15rem;
  align-items: center;
  gap: 12px;

  strong {
    display: block;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-left: auto;
}
