.card {
  /* Unlike `hidden`, it leaves sticky children working. */
  overflow: clip;
  border-radius: var(--radius-card);
  background: var(--surface);
}
