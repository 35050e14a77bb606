.person,
.unknown {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-pill);
}

.person {
  color: var(--on-person-color);
  font-size: 13px;
  font-weight: 600;
}

.unknown {
  background: var(--surface-muted);
  color: var(--text-secondary);
}
