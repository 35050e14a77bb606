.launch {
  display: grid;
  place-items: center;
  height: 100dvh;
  color: var(--text-secondary);
}
